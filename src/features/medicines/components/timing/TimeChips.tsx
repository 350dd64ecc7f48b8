import { MAX_TIMES, type LocalTime } from '@daykeel/domain';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateTimePrompt } from '../../../../components/DateTimePrompt';
import { FieldError } from '../../../../components/Field';
import { Glyph } from '../../../../components/Glyph';
import { Row } from '../../../../components/Layout';
import { RoundButton } from '../../../../components/RoundButton';
import { Tappable } from '../../../../components/Tappable';
import { Text } from '../../../../components/Text';
import { useFormat } from '../../../../i18n/WordingProvider';
import { radius, size, space, themedStyles } from '../../../../theme';
import { likelyNextTime, withTime, type TimingPartProps } from '../../forms/timing-draft';

function skyAt(time: LocalTime) {
  if (time < '05:00' || time >= '18:00') return Moon;
  return time < '11:00' ? Sunrise : Sun;
}

export function TimeChips({
  draft,
  change,
  problem,
  removable,
}: TimingPartProps & { removable: boolean }) {
  const { t } = useTranslation('medicines');
  const styles = useStyles();
  const format = useFormat();
  const { ask, dialog } = useDateTimePrompt();

  async function pick(index: number, value: LocalTime) {
    const time = await ask({ mode: 'time', value, title: t('timing.time') });
    if (time) change(withTime(draft, index, time));
  }

  return (
    <>
      <Row wrap>
        {draft.times.map(({ time }, index) => (
          <View key={index} style={styles.chip}>
            <Tappable
              aria-label={t('timing.changeTime', { time: format.time(time) })}
              style={[styles.time, !removable && styles.alone]}
              onPress={() => void pick(index, time)}
            >
              <Glyph icon={skyAt(time)} color="quiet" />
              <Text variant="strong">{format.time(time)}</Text>
            </Tappable>
            {removable && (
              <RoundButton
                kind="plain"
                icon={X}
                label={t('timing.removeTime', { time: format.time(time) })}
                onPress={() => change({ times: draft.times.filter((_, at) => at !== index) })}
              />
            )}
          </View>
        ))}
        {draft.times.length < MAX_TIMES && (
          <RoundButton
            icon={Plus}
            label={t('timing.addTime')}
            onPress={() => void pick(draft.times.length, likelyNextTime(draft))}
          />
        )}
      </Row>
      <FieldError message={problem('times')} />
      {dialog}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  time: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.control,
    paddingStart: space.md,
  },
  alone: { paddingEnd: space.md },
}));
