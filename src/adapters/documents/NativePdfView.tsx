import { StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from './types';

export function NativePdfView({ uri, accessibilityLabel, onError, style }: PdfViewProps) {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.frame, style]}>
      <PdfRendererView source={uri} onError={onError} style={styles.pages} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The renderer ignores borderRadius, so the frame clips it.
  frame: { flex: 1, overflow: 'hidden' },
  pages: { backgroundColor: 'transparent' },
});
