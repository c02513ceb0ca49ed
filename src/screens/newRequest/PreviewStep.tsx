import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters';
import { PdfSkeleton } from '../../components/request/PdfSkeleton';
import { Button, EmptyState, Text } from '../../components/ui';
import { CorrectionButton } from '../../components/wizard/CorrectionButton';
import { StepLayout } from '../../components/wizard/StepLayout';
import { findCorrection } from '../../domain/draft';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDescribeError } from '../../hooks/useDescribeError';
import { ApiError, ConnectionError } from '../../services/errors';
import { usePreviewPdf } from '../../services/requestPdf';
import { maxFontScales, spacing } from '../../theme';
import type { StepProps } from './stepProps';

export function PreviewStep({ draft, onContinue, onEditStep }: StepProps) {
  const { t } = useTranslation(['wizard', 'common']);
  const { PdfView } = useAdapters();
  const describeError = useDescribeError();
  const { data: uri, error, refetch } = usePreviewPdf(draft);
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const refusal = error instanceof ApiError ? error : undefined;
  const correction = refusal && findCorrection(refusal);
  useAnnouncement(error ? describeError(error) : undefined);

  async function reloadPreview() {
    await refetch();
    setHasViewerFailed(false);
  }

  if (correction) {
    return (
      <StepLayout
        footer={
          <CorrectionButton
            correction={correction}
            onEditStep={(step) => onEditStep(step, refusal)}
          />
        }
      >
        <EmptyState icon="pencil-outline" title={t('preview.refused')} message={refusal.message} />
      </StepLayout>
    );
  }

  if (error || hasViewerFailed) {
    const isOffline = error instanceof ConnectionError;
    return (
      <StepLayout footer={<Button label={t('preview.skip')} onPress={onContinue} />}>
        <EmptyState
          icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
          title={t('preview.unavailable')}
          message={isOffline ? t('preview.offline') : describeError(error)}
        >
          <Button
            label={t('common:retry')}
            icon="refresh"
            variant="secondary"
            onPress={reloadPreview}
          />
        </EmptyState>
      </StepLayout>
    );
  }

  return (
    <StepLayout
      isScrollable={false}
      footer={<Button label={t('common:continue')} onPress={onContinue} />}
    >
      <View style={styles.introduction}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={maxFontScales.fixed}>
          {t('preview.title')}
        </Text>
        <Text variant="caption" color="secondary" maxFontSizeMultiplier={maxFontScales.fixed}>
          {t('preview.caption')}
        </Text>
      </View>
      {uri ? (
        <PdfView
          uri={uri}
          accessibilityLabel={t('preview.document')}
          onError={() => setHasViewerFailed(true)}
        />
      ) : (
        <PdfSkeleton />
      )}
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
