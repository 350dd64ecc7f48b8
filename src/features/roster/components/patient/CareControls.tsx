import type { PatientOverview } from '@daykeel/domain';
import { useQueryClient } from '@tanstack/react-query';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/ListRow';
import { RowGroup } from '../../../../components/Panel';
import { SectionTitle } from '../../../../components/SectionTitle';
import { useSnack } from '../../../../components/Snackbar';
import { useOwnTime } from '../../../../components/use-own-time';
import { useStack } from '../../../../navigation/screen-types';
import { NotificationsOffBanner } from '../../../notes/components/NotificationsOffBanner';
import { SentRow } from '../../../notes/components/SentRow';
import { useSentNotes } from '../../../notes/hooks/use-sent-notes';
import { DoseAlertsSwitch } from '../../../sharing/components/DoseAlertsSwitch';
import { SafeRangeList } from '../../../sharing/components/SafeRangeList';
import { UnlinkSheet } from '../../../sharing/components/UnlinkSheet';
import { replaceRows } from '../../queries/roster';

const LATEST_NOTES = 3;

/** What a member can set for a patient: safe ranges, alerts and the link itself, with their notes. */
export function CareControls({ overview: { link, ranges } }: { overview: PatientOverview }) {
  const { patientId, patientName: name } = link;
  const { t } = useTranslation(['roster', 'sharing']);
  const stack = useStack();
  const queries = useQueryClient();
  const snack = useSnack();
  const time = useOwnTime();
  const notes = useSentNotes(patientId).data?.slice(0, LATEST_NOTES) ?? [];
  const [leaving, setLeaving] = useState(false);
  return (
    <>
      {link.memberRole === 'caregiver' && (
        <RowGroup>
          <DoseAlertsSwitch
            link={link}
            title={t('alerts.title')}
            detail={t(link.doseAlertsAllowed ? 'alerts.detail' : 'alerts.refused', { name })}
            disabled={!link.doseAlertsAllowed}
          />
        </RowGroup>
      )}
      {link.doseAlertsWanted && link.doseAlertsAllowed && <NotificationsOffBanner />}
      {notes.length > 0 && (
        <>
          <SectionTitle title={t('latestNotes')} />
          <RowGroup>
            {notes.map(note => (
              <SentRow key={note.id} note={note} />
            ))}
          </RowGroup>
        </>
      )}

      <SectionTitle title={t('range.list')} />
      <SafeRangeList
        ranges={ranges}
        onEdit={type => {
          const range = ranges.find(set => set.type === type);
          stack.navigate('RangeEditor', { patientId, patientName: name, type, range });
        }}
      />

      <RowGroup>
        <ListRow
          danger
          icon={Unlink}
          title={t('leave.action')}
          detail={t('sharing:member.since', { date: time.date(link.createdAt) })}
          onPress={() => setLeaving(true)}
        />
      </RowGroup>
      {leaving && (
        <UnlinkSheet
          link={link}
          title={t('leave.title', { name })}
          message={t('leave.message')}
          confirmLabel={t('leave.action')}
          onClose={() => setLeaving(false)}
          onUnlinked={() => {
            setLeaving(false);
            stack.goBack();
            replaceRows(queries, [patientId], []);
            snack({ message: t('leave.done', { name }) });
          }}
        />
      )}
    </>
  );
}
