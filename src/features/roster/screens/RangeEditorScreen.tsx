import {
  DEFAULT_RANGES,
  isDailyTotal,
  rangeFormSchema,
  rangeFormValues,
  unitOf,
  type RangeLimits,
} from '@daykeel/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../components/ActionButton';
import { FormField } from '../../../components/Field';
import { GlyphTile } from '../../../components/Glyph';
import { Grid } from '../../../components/Grid';
import { Column, Row } from '../../../components/Layout';
import { useLeaveGuard } from '../../../components/LeaveGuard';
import { MEASURES } from '../../../components/measures';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { useSnack } from '../../../components/Snackbar';
import { Text } from '../../../components/Text';
import { useMeasureText } from '../../../components/use-measure-text';
import { useFormat } from '../../../i18n/WordingProvider';
import type { ScreenProps } from '../../../navigation/screen-types';
import { useUser } from '../../../services/session/use-session';
import { useRangeOrigin } from '../../sharing/hooks/use-range-origin';
import { PatientFailure } from '../components/PatientFailure';
import { useSetRange } from '../queries/overview';

const PAIRS = [
  { part: 'systolic', low: 'low', high: 'high' },
  { part: 'diastolic', low: 'low2', high: 'high2' },
] as const;

export function RangeEditorScreen({ route, navigation }: ScreenProps<'RangeEditor'>) {
  const { patientId, patientName, type, range } = route.params;
  const { t } = useTranslation('roster');
  const user = useUser();
  const format = useFormat();
  const text = useMeasureText();
  const originOf = useRangeOrigin();
  const snack = useSnack();
  const change = useSetRange(patientId, type);
  const standard = DEFAULT_RANGES[type];
  const current = range ?? standard;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(rangeFormSchema(type, user, current)),
    defaultValues: rangeFormValues(type, user, format, current),
  });
  const guard = useLeaveGuard(formState.isDirty);

  const save = (limits: RangeLimits | null) =>
    change.mutate(limits, {
      onSuccess() {
        guard.allowLeaving();
        navigation.goBack();
        snack({ message: t(limits ? 'range.saved' : 'range.wasReset') });
      },
    });

  const unit = (
    <Text variant="detail" color="quiet">
      {text.unitName(unitOf(type, user))}
    </Text>
  );
  return (
    <Page
      title={t('range.title')}
      subtitle={patientName}
      footer={
        <>
          <PatientFailure error={change.error} />
          <ActionButton
            label={t('range.save')}
            height="main"
            busy={change.isPending}
            onPress={() => void handleSubmit(save)()}
          />
        </>
      }
    >
      <Row gap="md">
        <GlyphTile {...MEASURES[type]} />
        <Column fill>
          <Text variant="section">{text.name(type)}</Text>
          {current && (
            <Text variant="caption" color="quiet">
              {originOf(range)}
            </Text>
          )}
        </Column>
      </Row>
      {PAIRS.slice(0, type === 'bp' ? 2 : 1).map(pair => (
        <Panel key={pair.part}>
          <Grid>
            {(['low', 'high'] as const).map(end => (
              <FormField
                key={end}
                control={control}
                name={pair[end]}
                label={t(`range.fields.${type === 'bp' ? pair.part : 'single'}.${end}`)}
                keyboardType="decimal-pad"
                selectTextOnFocus
                trailing={unit}
              />
            ))}
          </Grid>
        </Panel>
      ))}
      <Text variant="detail" color="quiet">
        {t(isDailyTotal(type) ? 'range.aboutDays' : 'range.about')}
      </Text>
      {range && (
        <ActionButton
          label={
            standard ? t('range.reset', { range: text.range(type, standard) }) : t('range.remove')
          }
          kind="tinted"
          disabled={change.isPending}
          onPress={() => save(null)}
        />
      )}
      {guard.question}
    </Page>
  );
}
