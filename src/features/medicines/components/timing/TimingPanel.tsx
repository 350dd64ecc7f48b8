import Plane from 'lucide-react-native/icons/plane';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../../components/ChoiceChips';
import { Panel } from '../../../../components/Panel';
import { SegmentSwitch } from '../../../../components/SegmentSwitch';
import { SwitchRow } from '../../../../components/SwitchRow';
import { Text } from '../../../../components/Text';
import { usePorts } from '../../../../services/services-context';
import {
  PACES,
  presetOf,
  PRESETS,
  withPreset,
  type Preset,
  type TimingPartProps,
} from '../../forms/timing-draft';
import { AmountFields } from './AmountFields';
import { DayFields } from './DayFields';
import { IntervalFields } from './IntervalFields';
import { TimeChips } from './TimeChips';

/** "America/New_York" gives "New York". */
const cityOf = (zoneName: string) => zoneName.replace(/.*\//, '').replace(/_/g, ' ');

/** Times and days by preset, with the rarer choices behind "Other". A task has no `unit`. */
export function TimingPanel({ unit, ...part }: TimingPartProps & { unit?: string }) {
  const { t } = useTranslation('medicines');
  const { clock } = usePorts();
  const { draft, change } = part;
  const [askedForMore, setAskedForMore] = useState(() => !presetOf(draft));
  // Switching it off and on again abroad must not move home.
  const [homeZone] = useState(() => draft.homeZone ?? clock.timeZone());
  const preset = askedForMore ? undefined : presetOf(draft);
  const more = preset === undefined;
  const scheduled = draft.pace !== 'asNeeded';

  function choose(choice: Preset | 'other') {
    setAskedForMore(choice === 'other');
    if (choice !== 'other') change(withPreset(draft, choice));
  }

  return (
    <Panel>
      <Text variant="section" role="heading">
        {t('timing.times')}
      </Text>
      <SegmentSwitch
        label={t('timing.times')}
        options={[...PRESETS, 'other' as const].map(value => ({
          value,
          label: t(`timing.presets.${value}`),
        }))}
        value={preset ?? 'other'}
        onChange={choose}
      />
      {more && (
        <ChoiceChips
          wrap
          label={t('timing.pace')}
          options={PACES.filter(pace => unit || pace !== 'asNeeded').map(value => ({
            value,
            label: t(`timing.paces.${value}`),
          }))}
          value={draft.pace}
          onChange={pace => change({ pace })}
        />
      )}
      {draft.pace === 'clock' && (
        <TimeChips {...part} removable={draft.times.length > (more ? 1 : 2)} />
      )}
      {draft.pace === 'interval' && <IntervalFields {...part} />}
      {scheduled && <DayFields {...part} more={more} />}
      {scheduled && more && unit !== undefined && <AmountFields {...part} unit={unit} />}
      {scheduled && more && (
        <SwitchRow
          icon={Plane}
          title={t('timing.homeTime')}
          detail={t('timing.homeTimeHint', { city: cityOf(draft.homeZone ?? homeZone) })}
          on={draft.homeZone !== null}
          onChange={on => change({ homeZone: on ? homeZone : null })}
        />
      )}
    </Panel>
  );
}
