import { Platform, StyleSheet, View } from 'react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import type { PdfViewProps } from './types';

export function NativePdfView({ uri, accessibilityLabel, onError, style }: PdfViewProps) {
  // Android's renderer opens the source as a path, without decoding it.
  const source = Platform.OS === 'android' ? decodeURIComponent(uri) : uri;
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.frame, style]}>
      <PdfRendererView source={source} onError={onError} style={styles.pages} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The renderer ignores borderRadius, so the frame clips it.
  frame: { flex: 1, overflow: 'hidden' },
  pages: { backgroundColor: 'transparent' },
});
