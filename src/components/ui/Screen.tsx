import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, usePalette } from '../../theme';

/** Room for the hint or error below the focused field. */
const FIELD_MESSAGE_HEIGHT = 48;

type Props = Pick<ScrollViewProps, 'refreshControl' | 'scrollEnabled'> & {
  header: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the body is a list, a map or a viewer: it then fills the screen, without padding. */
  isScrollable?: boolean;
  children?: ReactNode;
};

export function Screen({ header, footer, isScrollable = true, children, ...scrollProps }: Props) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { backgroundColor: palette.background }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          {...scrollProps}
          bottomOffset={(footer ? footerHeight - bottomInset : 0) + FIELD_MESSAGE_HEIGHT}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[
              styles.footer,
              {
                backgroundColor: palette.card,
                borderTopColor: palette.border,
                paddingBottom: spacing.md + bottomInset,
              },
            ]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
