import { EVERY_WEEKDAY, weekdayOf } from '@daykeel/domain';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../../../components/ActionButton';
import { ChoiceChips } from '../../../../components/ChoiceChips';
import { FieldError } from '../../../../components/Field';
import { Grid } from '../../../../components/Grid';
import { SectionTitle } from '../../../../components/SectionTitle';
import { Text } from '../../../../components/Text';
import { useFormat, useWording } from '../../../../i18n/WordingProvider';
import { DAY_RULES, type TimingPartProps } from '../../forms/timing-draft';
import { CountField } from './CountField';
import { NumberToggles } from './NumberToggles';

const MONTH_DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

function Weekdays({ draft, change, problem }: TimingPartProps) {
  const { t } = useTranslation('medicines');
  const { format, choices } = useWording();
  const week = EVERY_WEEKDAY.map((_, offset) => ((choices.firstWeekday - 1 + offset) % 7) + 1);
  return (
    <>
      <NumberToggles
        label={t('timing.dayRules.weekdays')}
        options={week.map(value => ({
          value,
          label: format.weekday(value, 'weekdayShort'),
          detail: format.weekday(value),
        }))}
        value={draft.weekdays}
        onChange={weekdays => change({ weekdays })}
      />
      <FieldError message={problem('weekdays')} />
    </>
  );
}

function MonthDays({ draft, change, problem }: TimingPartProps) {
  const { t } = useTranslation('medicines');
  const format = useFormat();
  return (
    <>
      <NumberToggles
        label={t('timing.dayRules.monthDays')}
        options={MONTH_DAYS.map(value => ({ value, label: format.number(value) }))}
        value={draft.monthDays}
        onChange={monthDays => change({ monthDays })}
      />
      <FieldError message={problem('monthDays')} />
      <Text variant="caption" color="quiet">
        {t('timing.monthEnd')}
      </Text>
    </>
  );
}

function CountedDays(part: TimingPartProps) {
  const { t } = useTranslation('medicines');
  const counts =
    part.draft.dayRule === 'cycle' ? (['daysOn', 'daysOff'] as const) : (['everyDays'] as const);
  return (
    <>
      <Grid cellWidth={112}>
        {counts.map(name => (
          <CountField key={name} {...part} name={name} />
        ))}
      </Grid>
      <Text variant="caption" color="quiet">
        {t('timing.fromStart')}
      </Text>
    </>
  );
}

const FIELDS = {
  weekdays: Weekdays,
  monthDays: MonthDays,
  everyDays: CountedDays,
  cycle: CountedDays,
};

/** Weekdays, and with `more` the other ways to say which days. */
export function DayFields({ more, ...part }: TimingPartProps & { more: boolean }) {
  const { t } = useTranslation('medicines');
  const { draft, change } = part;
  const daily = draft.weekdays.length === EVERY_WEEKDAY.length;
  const shortcut = (
    <ActionButton
      kind="plain"
      height="compact"
      label={t(daily ? 'timing.weekly' : 'timing.daily')}
      onPress={() => change({ weekdays: daily ? [weekdayOf(draft.startDate)] : EVERY_WEEKDAY })}
    />
  );
  return (
    <>
      <SectionTitle title={t('timing.days')} action={!more && shortcut} />
      {more && (
        <ChoiceChips
          wrap
          label={t('timing.days')}
          options={DAY_RULES.map(value => ({ value, label: t(`timing.dayRules.${value}`) }))}
          value={draft.dayRule}
          onChange={dayRule => change({ dayRule, furtherDayRules: [] })}
        />
      )}
      {[draft.dayRule, ...draft.furtherDayRules].map(rule => {
        const Fields = FIELDS[rule];
        return <Fields key={rule} {...part} />;
      })}
    </>
  );
}
