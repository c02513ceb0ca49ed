import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters';
import type { Request } from '../../domain/api.gen';
import { useRequestPdf, type RequestDocument } from '../../services/requestPdf';
import { showSnackbar } from '../../stores/snackbar';
import { spacing } from '../../theme';
import { Button, ErrorNotice, IconButton } from '../ui';

type Props = { request: Request; document?: RequestDocument };

/** Print, share and save. The file is downloaded on mount, so that a tap does not wait. */
export function PdfActions({ request, document = 'form' }: Props) {
  const { t } = useTranslation('requests');
  const { documents } = useAdapters();
  const pdf = useRequestPdf(request, document);
  const [error, setError] = useState<unknown>();

  async function runWithFile(action: (uri: string) => Promise<void>) {
    setError(undefined);
    try {
      const uri = pdf.data ?? (await pdf.refetch({ throwOnError: true })).data;
      if (uri) await action(uri);
    } catch (cause) {
      setError(cause);
    }
  }

  async function saveFile(uri: string) {
    if ((await documents.save(uri)) === 'saved') showSnackbar(t('pdf.saved'));
  }

  return (
    <View style={styles.container}>
      <ErrorNotice error={error} />
      <View style={styles.row}>
        <View style={styles.buttons}>
          <Button
            label={t('pdf.print')}
            icon="printer-outline"
            onPress={() => runWithFile(documents.print)}
            style={styles.button}
          />
          <Button
            label={t('pdf.share')}
            icon="share-variant-outline"
            variant="secondary"
            onPress={() => runWithFile(documents.share)}
            style={styles.button}
          />
        </View>
        <IconButton
          label={t('pdf.save')}
          icon="tray-arrow-down"
          variant="plain"
          onPress={() => runWithFile(saveFile)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
