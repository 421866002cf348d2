import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/ThemeContext';
import { SPACING } from '../theme/metrics';

export interface ScreenProps extends PropsWithChildren {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** The tab bar then provides the bottom inset. */
  hasTabBar?: boolean;
  /** A new value scrolls back to the top. */
  scrollKey?: string | number;
}

/** Owns the safe area, scrolling and keyboard avoidance of every screen. */
export function Screen({ header, footer, hasTabBar = false, scrollKey, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // Only keyboard insets scroll a multiline field into view on iOS, but they cannot lift a footer.
  const usesKeyboardInsets = Platform.OS === 'ios' && !footer;
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={!usesKeyboardInsets}
      style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}
    >
      {header}
      <ScrollView
        key={scrollKey}
        tabIndex={0}
        automaticallyAdjustKeyboardInsets={usesKeyboardInsets}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) }]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, { borderColor: colors.line, paddingBottom: SPACING.md + bottomInset }]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, gap: 10 },
  footer: { borderTopWidth: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, gap: SPACING.xs },
});
