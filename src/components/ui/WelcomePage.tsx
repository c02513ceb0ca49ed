import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { CadastreArtwork } from './CadastreArtwork';
import type { IconName } from './Icon';
import { Text } from './Text';

const MIN_ARTWORK_HEIGHT = 80;
const MIN_HEIGHT_FOR_DISPLAY_TEXT = 640;

type Props = {
  headline: string;
  /** The second line of the headline, in cyan. */
  accentHeadline: string;
  /** Drawn on the highlighted parcel, in place of its reference. */
  artworkIcon?: IconName;
  /** Stays visible while the page scrolls. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The artwork takes the height that the text leaves; on a small screen the page scrolls. */
export function WelcomePage({ headline, accentHeadline, artworkIcon, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const variant = useWindowDimensions().height < MIN_HEIGHT_FOR_DISPLAY_TEXT ? 'title' : 'display';
  return (
    <>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.page} indicatorStyle="white">
        <View style={[styles.artwork, { minHeight: MIN_ARTWORK_HEIGHT + insets.top }]}>
          <CadastreArtwork icon={artworkIcon} />
        </View>
        <View style={styles.content}>
          <View accessible role="heading">
            <Text variant={variant} maxFontSizeMultiplier={1.4}>
              {headline}
            </Text>
            <Text variant={variant} maxFontSizeMultiplier={1.4} style={styles.accent}>
              {accentHeadline}
            </Text>
          </View>
          {children}
        </View>
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  page: { flexGrow: 1 },
  artwork: { flexGrow: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  accent: { color: colors.cyan },
  footer: { paddingHorizontal: spacing.xl },
});
