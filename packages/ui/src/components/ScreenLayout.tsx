import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** On a shorter screen, in points at 100% text, a pinned footer would leave too little content. */
const MIN_PINNED_FOOTER_HEIGHT = 640;

export interface ScreenLayoutProps {
  /** The main buttons. They stay at the bottom edge where there is room, and scroll otherwise. */
  footer?: ReactNode;
  /** Lets the footer scroll, so that it takes no room above the keyboard. Default `false`. */
  hasTextInput?: boolean;
  /** Drawn behind the content, edge to edge, in place of the canvas. */
  background?: ReactNode;
  /** Handles the screen reader's escape gesture. */
  onEscape?(): void;
  children: ReactNode;
}

/** Keeps a screen's content inside the safe area and above the keyboard, and scrolls it. */
export function ScreenLayout(props: ScreenLayoutProps) {
  const { footer, hasTextInput = false, background, onEscape, children } = props;
  const { palette, textScale } = useTheme();
  const { height } = useWindowDimensions();
  const isFooterPinned = !hasTextInput && height / textScale >= MIN_PINNED_FOOTER_HEIGHT;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A flattened view is not its children's parent, so the escape gesture would never reach it.
      collapsable={false}
      onAccessibilityEscape={onEscape}
      style={[styles.fill, { backgroundColor: palette.canvas }]}
    >
      {background && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {background}
        </View>
      )}
      <SafeAreaView style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={styles.scrollContent}
        >
          <View style={styles.content}>{children}</View>
          {footer && !isFooterPinned && <View style={styles.footer}>{footer}</View>}
        </ScrollView>
        {footer && isFooterPinned && (
          <View style={[styles.footer, styles.pinnedFooter]}>{footer}</View>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACE.md,
    paddingHorizontal: SPACE.margin,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.lg,
  },
  footer: { gap: SPACE.md, paddingHorizontal: SPACE.margin, paddingBottom: SPACE.lg },
  pinnedFooter: { paddingTop: SPACE.sm },
});
