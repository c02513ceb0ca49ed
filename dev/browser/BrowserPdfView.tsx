import { StyleSheet, View } from 'react-native';

import type { PdfViewProps } from '../../src/adapters/documents/types';

export function BrowserPdfView({ uri, accessibilityLabel, style }: PdfViewProps) {
  return (
    <View testID="pdf-view" style={[styles.frame, style]}>
      <iframe
        key={uri}
        title={accessibilityLabel}
        src={`${uri}#toolbar=0&navpanes=0&view=FitH`}
        style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
