import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '../../../components/ChoiceSheet';
import { RowGroup } from '../../../components/Panel';
import { useFormat } from '../../../i18n/WordingProvider';
import { LANGUAGE_OPTIONS, useDisplayChoices } from '../hooks/use-display-choices';
import { useChangeableUser } from '../hooks/use-profile';

const SCHEMES = ['light', 'dark'] as const;
const WEEK_STARTS = [1, 7, 6];

export function DisplayRows() {
  const { t } = useTranslation(['settings', 'common']);
  const format = useFormat();
  const [user, change] = useChangeableUser();
  const [chosen, choose] = useDisplayChoices();
  const asPhone = { value: null, label: t('asPhone') };
  return (
    <RowGroup>
      <ChoiceRow
        icon={Globe}
        label={t('common:language')}
        options={LANGUAGE_OPTIONS}
        value={user.language}
        onChange={language => change({ language })}
      />
      <ChoiceRow
        icon={SunMoon}
        label={t('appearance.title')}
        options={[asPhone, ...SCHEMES.map(value => ({ value, label: t(`appearance.${value}`) }))]}
        value={chosen.appearance}
        onChange={appearance => choose({ appearance })}
      />
      <ChoiceRow
        icon={Clock}
        label={t('clock.title')}
        options={[
          asPhone,
          { value: true, label: t('clock.twelve') },
          { value: false, label: t('clock.twentyFour') },
        ]}
        value={chosen.hour12}
        onChange={hour12 => choose({ hour12 })}
      />
      <ChoiceRow
        icon={CalendarDays}
        label={t('weekStart')}
        options={[asPhone, ...WEEK_STARTS.map(value => ({ value, label: format.weekday(value) }))]}
        value={chosen.firstWeekday}
        onChange={firstWeekday => choose({ firstWeekday })}
      />
    </RowGroup>
  );
}
