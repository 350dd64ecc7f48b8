import type { CareLink } from '@daykeel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { Glyph } from '../../../components/Glyph';
import { Column, Row } from '../../../components/Layout';
import { Monogram } from '../../../components/Monogram';
import { Panel, Rule } from '../../../components/Panel';
import { useSnack } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import { useIsCramped } from '../../../components/use-is-cramped';
import { useOwnTime } from '../../../components/use-own-time';
import { size, space, useLook } from '../../../theme';
import { DoseAlertsSwitch } from './DoseAlertsSwitch';
import { UnlinkSheet } from './UnlinkSheet';

/** Someone who can see the patient's records, and the patient's controls over that. */
export function MemberCard({ link }: { link: CareLink }) {
  const { t } = useTranslation('sharing');
  const { largeText } = useLook();
  const cramped = useIsCramped();
  const time = useOwnTime();
  const snack = useSnack();
  const [asking, setAsking] = useState(false);
  const name = link.memberName;
  const unlink = (
    <ActionButton
      label={t('member.unlink')}
      aria-label={t('member.unlinkName', { name })}
      kind={cramped ? 'tinted' : 'plain'}
      tone="danger"
      height="compact"
      onPress={() => setAsking(true)}
    />
  );
  return (
    <Panel>
      <Row gap="md">
        {!largeText && <Monogram name={name} />}
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Text variant="detail" color="quiet">
            {t(`declared.${link.memberRole}`)}
          </Text>
        </Column>
        {!cramped && unlink}
      </Row>
      <Column gap="xs">
        <Fact icon={Link} text={t('member.since', { date: time.date(link.createdAt) })} />
        <Fact
          icon={Eye}
          text={
            link.lastViewedAt
              ? t('member.looked', { ago: time.ago(link.lastViewedAt) })
              : t('member.notLooked')
          }
        />
      </Column>
      {link.doseAlertsWanted && (
        <Column style={{ marginBottom: -space.md }}>
          <Rule />
          <DoseAlertsSwitch
            link={link}
            title={t('member.alerts')}
            detail={t('member.alertsDetail', { name })}
          />
        </Column>
      )}
      {cramped && unlink}
      {asking && (
        <UnlinkSheet
          link={link}
          title={t('member.confirmTitle', { name })}
          message={t('member.confirmMessage')}
          confirmLabel={t('member.unlink')}
          onUnlinked={() => snack({ message: t('member.unlinked', { name }) })}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}

function Fact({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row>
      <Glyph icon={icon} color="quiet" size={size.iconSmall} />
      <Text variant="detail" color="quiet">
        {text}
      </Text>
    </Row>
  );
}
