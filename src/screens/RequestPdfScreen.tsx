import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters';
import { PdfActions } from '../components/request/PdfActions';
import { PdfSkeleton } from '../components/request/PdfSkeleton';
import { BackButton, EmptyState, ErrorState, Header, Screen } from '../components/ui';
import type { Request } from '../domain/api.gen';
import type { ScreenProps } from '../navigation/types';
import { useRequestPdf, type RequestDocument } from '../services/requestPdf';
import { useRequest } from '../services/requests';

function DocumentView({ request, document }: { request: Request; document: RequestDocument }) {
  const { t } = useTranslation('requests');
  const { PdfView } = useAdapters();
  const { data: uri, error, refetch } = useRequestPdf(request, document);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (!uri) return error ? <ErrorState error={error} onRetry={refetch} /> : <PdfSkeleton />;
  if (isUnreadable) return <EmptyState icon="file-alert-outline" title={t('pdf.unreadable')} />;
  return (
    <PdfView
      uri={uri}
      accessibilityLabel={t(`pdf.${document}`)}
      onError={() => setIsUnreadable(true)}
    />
  );
}

export function RequestPdfScreen({ route }: ScreenProps<'RequestPdf'>) {
  const { requestId, document } = route.params;
  const { t } = useTranslation('requests');
  const { data: request, error, refetch } = useRequest(requestId);
  const placeholder = error ? <ErrorState error={error} onRetry={refetch} /> : <PdfSkeleton />;
  return (
    <Screen
      isScrollable={false}
      header={<Header title={t(`pdf.${document}`)} left={<BackButton />} />}
      footer={request && <PdfActions request={request} document={document} />}
    >
      {request ? <DocumentView request={request} document={document} /> : placeholder}
    </Screen>
  );
}
