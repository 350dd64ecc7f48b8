import {
  formatMeasurement,
  formatStored,
  unitOf,
  type MealTag,
  type Measurement,
  type RangeLimits,
  type ReadingSource,
  type ReadingType,
  type ReadingUnit,
  type UnitChoices,
} from '@daykeel/domain';
import type { Wording } from './wording';

/** Writes measures and their stored values in a person's language and units. */
export function createMeasureText({ i18n, format }: Wording, units: UnitChoices) {
  const t = i18n.getFixedT(null, 'readings');

  const unitName = (unit: ReadingUnit): string => t(`units.${unit}`);
  const unit = (type: ReadingType) => (type === 'sleep' ? '' : unitName(unitOf(type, units)));
  const value = (measurement: Measurement) =>
    measurement.type === 'sleep'
      ? format.duration(measurement.value1)
      : formatMeasurement(measurement, units, format);

  function range(type: ReadingType, { low, high, low2, high2 }: RangeLimits): string {
    const shown = unitOf(type, units);
    const span = (from: number, to: number) =>
      t('span', { low: formatStored(from, shown, format), high: formatStored(to, shown, format) });
    const second = low2 != null && high2 != null ? [span(low2, high2)] : [];
    const spans = [span(low, high), ...second].join(' / ');
    return t('valueWithUnit', { value: spans, unit: unitName(shown) });
  }

  return {
    /** "Blood pressure". */
    name: (type: ReadingType): string => t(`types.${type}`),
    /** "128/82", "5.6" or "7 h 05 min". */
    value,
    /** What follows `value`: "mmol/L", or nothing for sleep. */
    unit,
    unitName,
    /** "128/82 mmHg". */
    full: (measurement: Measurement): string =>
      t('valueWithUnit', { value: value(measurement), unit: unit(measurement.type) }).trim(),
    /** "70–180 mg/dL". */
    range,
    /** "Typed", "Photo". */
    source: (source: ReadingSource): string => t(`sources.${source}`),
    mealTag: (tag: MealTag): string => t(`mealTags.${tag}`),
  };
}
export type MeasureText = ReturnType<typeof createMeasureText>;
