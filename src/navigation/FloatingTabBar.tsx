import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Glyph } from '../components/Glyph';
import { FLOATING_BAR_HEIGHT, useBottomMargin } from '../components/tab-bar-geometry';
import { Tappable } from '../components/Tappable';
import { Text } from '../components/Text';
import { radius, size, space, themedStyles, useLook, widthOfLetters } from '../theme';
import { BottomFade } from './BottomFade';

export interface TabLook {
  label: string;
  icon: LucideIcon;
}

/** iOS has no tab trait, so VoiceOver would read a tab as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({
  state,
  navigation,
  tabs,
}: BottomTabBarProps & { tabs: TabLook[] }) {
  const styles = useStyles();
  const bottom = useBottomMargin();
  const { font } = useLook();
  const { width } = useSafeAreaFrame();
  if (useKeyboardState(keyboard => keyboard.isVisible)) return null;

  // Where the labels cannot all fit, only the open tab shows its own.
  const { fontSize } = font('axis');
  const needed = tabs.reduce(
    (sum, tab) => sum + Math.max(size.touch, widthOfLetters(tab.label.length, fontSize) + space.xs),
    0,
  );
  const allLabelled = needed <= width - 2 * (space.lg + space.sm);

  return (
    <>
      <BottomFade height={bottom + FLOATING_BAR_HEIGHT + space.sm} />
      <View style={[styles.stage, { bottom }]}>
        <View role="tablist" style={styles.bar}>
          {state.routes.map((route, index) => {
            const [tab, open] = [tabs[index], index === state.index];
            const color = open ? 'action' : 'quiet';
            const press = () => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (!open) navigation.navigate(route.name);
            };
            return (
              tab && (
                <Tappable
                  key={route.key}
                  role={TAB_ROLE}
                  aria-selected={open}
                  aria-label={tab.label}
                  style={styles.tab}
                  onPress={press}
                >
                  <Glyph icon={tab.icon} color={color} size={size.iconLarge} />
                  {(allLabelled || open) && (
                    <Text
                      variant="axis"
                      weight={open ? 'SemiBold' : 'Medium'}
                      color={color}
                      numberOfLines={1}
                    >
                      {tab.label}
                    </Text>
                  )}
                </Tappable>
              )
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: {
    position: 'absolute',
    start: space.lg,
    end: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.readableWidth - 2 * space.lg,
    height: FLOATING_BAR_HEIGHT,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
  },
}));
