import { FILE_UNITS, type FileUnit, type ImportResult } from '@daykeel/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { GlyphTile } from '../../../components/Glyph';
import { ListRow } from '../../../components/ListRow';
import { MEASURES } from '../../../components/measures';
import { RowGroup } from '../../../components/Panel';
import { SectionTitle } from '../../../components/SectionTitle';
import { useMeasureText } from '../../../components/use-measure-text';
import { useOwnTime } from '../../../components/use-own-time';
import { useFormat } from '../../../i18n/WordingProvider';

export function FoundMeasures({ result: { found, taken } }: { result: ImportResult }) {
  const { t } = useTranslation('transfer');
  const format = useFormat();
  const measure = useMeasureText();
  const time = useOwnTime();
  if (!taken) return null;

  const [first, last] = [time.date(taken.first), time.date(taken.last)];
  const unitName = (unit: FileUnit) =>
    unit === 'g/L' ? t('import.question.answers.g/L') : measure.unitName(unit);
  return (
    <>
      <SectionTitle title={t('import.preview.found')} />
      <RowGroup>
        <ListRow
          leading={<GlyphTile icon={CalendarDays} color="quiet" />}
          title={t('import.preview.dates')}
          detail={first === last ? first : t('import.preview.datesBetween', { first, last })}
        />
        {found.map(({ type, count, units }) => (
          <ListRow
            key={type}
            leading={<GlyphTile {...MEASURES[type]} />}
            title={measure.name(type)}
            detail={
              type in FILE_UNITS
                ? t('import.preview.readAs', { units: format.list(units.map(unitName)) })
                : undefined
            }
            value={format.number(count)}
          />
        ))}
      </RowGroup>
    </>
  );
}
