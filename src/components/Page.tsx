import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../theme';
import { FormScroll } from './FormScroll';
import { BackHeader, TitleHeader, type PageHeaderProps } from './PageHeader';
import { UnderTabBar, useBottomClearance } from './tab-bar-geometry';

interface PageProps extends Partial<PageHeaderProps> {
  /** The main action, kept within thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** The child scrolls by itself, as a FlashList does; pad it with `useListPadding`. */
  ownScroll?: boolean;
  children: ReactNode;
}

/** A screen's frame. In a tab it has a large title; pushed, it has a back button. */
export function Page({ title, footer, ownScroll, children, ...header }: PageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const Header = useContext(UnderTabBar) ? TitleHeader : BackHeader;
  const bottom = typing ? space.md : clearance;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[
          styles.column,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {title !== undefined && <Header title={title} {...header} />}
        {ownScroll ? (
          <View style={styles.body}>{children}</View>
        ) : (
          <FormScroll
            tabIndex={0}
            contentContainerStyle={[styles.content, { paddingBottom: footer ? space.md : bottom }]}
          >
            {children}
          </FormScroll>
        )}
        {footer ? <View style={[styles.footer, { paddingBottom: bottom }]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

/** The content padding for a list that fills a page. */
export function useListPadding() {
  return { paddingHorizontal: space.lg, paddingBottom: useBottomClearance() };
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.readableWidth },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
}));
