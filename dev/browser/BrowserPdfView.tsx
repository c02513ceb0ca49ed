import { StyleSheet, Text, View } from 'react-native';

import type { PdfViewProps } from '../../src/adapters/documents/types';

/** A browser without a PDF viewer would download the file of an iframe, so it gets a notice. */
export function BrowserPdfView({ uri, accessibilityLabel, style }: PdfViewProps) {
  return (
    <View testID="pdf-view" style={[styles.frame, style]}>
      {navigator.pdfViewerEnabled ? (
        <iframe
          key={uri}
          title={accessibilityLabel}
          src={`${uri}#toolbar=0&navpanes=0&view=FitH`}
          style={{ position: 'absolute', width: '100%', height: '100%', border: 0 }}
        />
      ) : (
        <Text style={styles.notice}>Ce navigateur n’affiche pas les PDF.</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  notice: { margin: 'auto', color: '#636366' },
});
