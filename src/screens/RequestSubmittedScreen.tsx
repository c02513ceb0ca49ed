import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters';
import { EmailSummary } from '../components/request/EmailSummary';
import { NextStatusButton } from '../components/request/NextStatusButton';
import { OutcomeHeading } from '../components/request/OutcomeHeading';
import { PdfActions } from '../components/request/PdfActions';
import { PostalInstructions } from '../components/request/PostalInstructions';
import { useStatusActions } from '../components/request/useStatusActions';
import { Button, ErrorState, Header, IconButton, ListSkeleton, Screen } from '../components/ui';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { ScreenProps } from '../navigation/types';
import { useRequest } from '../services/requests';

export function RequestSubmittedScreen({ navigation, route }: ScreenProps<'RequestSubmitted'>) {
  const { t } = useTranslation(['wizard', 'common']);
  const { requestId } = route.params;
  const { haptics } = useAdapters();
  const { data: request, error, refetch } = useRequest(requestId);
  const statusActions = useStatusActions(requestId);
  const closeScreen = useCloseScreen();
  useEffect(() => haptics.playSuccess(), [haptics]);

  const outcome = request?.status === 'failed' ? 'failed' : (request?.channel ?? 'email');
  const header = (
    <Header
      title={t(`submitted.headers.${outcome}`)}
      right={<IconButton icon="close" label={t('common:close')} onPress={closeScreen} />}
    />
  );
  if (!request) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </Screen>
    );
  }

  const footer = (
    <>
      {outcome === 'post' && <PdfActions request={request} />}
      {outcome === 'failed' && <NextStatusButton status="ready_to_post" actions={statusActions} />}
      <Button
        label={t('submitted.track')}
        variant={outcome === 'email' ? 'primary' : 'text'}
        onPress={() => navigation.replace('RequestDetail', { requestId })}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <OutcomeHeading request={request} />
      {outcome === 'post' ? (
        <PostalInstructions request={request} />
      ) : (
        <EmailSummary request={request} />
      )}
    </Screen>
  );
}
