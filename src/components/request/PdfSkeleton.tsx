import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Skeleton } from '../ui';

export function PdfSkeleton() {
  const { t } = useTranslation('requests');
  return (
    <View accessible role="progressbar" aria-label={t('pdf.loading')} style={styles.page}>
      <Skeleton style={styles.skeleton} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, padding: spacing.lg },
  skeleton: { flexGrow: 1 },
});
