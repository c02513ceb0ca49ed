import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, PaletteProvider, spacing } from '../../theme';

type Props = {
  /** One `WelcomePage`, or a pager of several. */
  children: ReactNode;
  footer?: ReactNode;
  /** A control at the top right, such as a close button. */
  action?: ReactNode;
};

export function WelcomeLayout({ children, footer, action }: Props) {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <PaletteProvider name="welcome">
      <View
        style={[
          styles.layout,
          { paddingBottom: hasTabBar ? spacing.xs : insets.bottom + spacing.md },
        ]}
      >
        {children}
        {footer ? (
          <ScrollView
            style={styles.footer}
            contentContainerStyle={styles.footerContent}
            alwaysBounceVertical={false}
            indicatorStyle="white"
          >
            {footer}
          </ScrollView>
        ) : null}
        {action ? (
          <View style={[styles.action, { top: insets.top + spacing.sm }]}>{action}</View>
        ) : null}
      </View>
    </PaletteProvider>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, backgroundColor: colors.midnight },
  // With large text, the footer scrolls instead of covering the page.
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
  footerContent: { gap: spacing.xs, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  action: { position: 'absolute', right: spacing.lg },
});
