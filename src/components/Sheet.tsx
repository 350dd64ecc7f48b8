import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { motion, radius, size, space, themedStyles } from '../theme';
import { Banner } from './Banner';
import { FormScroll } from './FormScroll';
import { Directed, Row } from './Layout';
import { RoundButton } from './RoundButton';
import { useSaveFailure } from './Snackbar';
import { Text } from './Text';
import { useSheetTurn } from './use-sheet-turn';

export interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A dialog that rises from the bottom edge, shown for as long as it is mounted. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const failure = useSaveFailure();
  if (!useSheetTurn()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Directed
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.stage}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          <Animated.View entering={FadeInDown.duration(motion.quick)} style={styles.sheet}>
            <Row justify="space-between" style={styles.header}>
              <Text variant="section" role="heading">
                {title}
              </Text>
              <RoundButton icon={X} label={t('close')} onPress={onClose} />
            </Row>
            {failure ? (
              <View style={styles.failure}>
                <Banner tone="danger" icon={CircleAlert} title={failure} />
              </View>
            ) : null}
            <FormScroll
              contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.lg }]}
            >
              {children}
            </FormScroll>
          </Animated.View>
        </KeyboardAvoidingView>
      </Directed>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.readableWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { padding: space.lg, paddingBottom: space.sm },
  failure: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  body: { gap: space.md, paddingHorizontal: space.lg },
}));
