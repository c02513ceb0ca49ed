import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../adapters';
import { ParcelRow } from '../components/parcel/ParcelRow';
import { PdfActions } from '../components/request/PdfActions';
import { PostalInstructions } from '../components/request/PostalInstructions';
import {
  Button,
  Card,
  Divider,
  ErrorNotice,
  ErrorState,
  Header,
  IconButton,
  ListRow,
  ListSkeleton,
  Screen,
} from '../components/ui';
import { OutcomeHeading } from '../components/wizard/OutcomeHeading';
import { PushOffer } from '../components/wizard/PushOffer';
import type { ScreenProps } from '../navigation/types';
import { useAccount } from '../services/account';
import { useChangeStatus, useRequest } from '../services/requests';

export function RequestSubmittedScreen({ navigation, route }: ScreenProps<'RequestSubmitted'>) {
  const { t } = useTranslation(['wizard', 'requests', 'common']);
  const { requestId } = route.params;
  const { haptics } = useAdapters();
  const { data: request, error, refetch } = useRequest(requestId);
  const email = useAccount().data?.email;
  const statusChange = useChangeStatus(requestId);
  useEffect(() => haptics.playSuccess(), [haptics]);

  const renderHeader = (title: string) => (
    <Header
      title={title}
      right={<IconButton icon="close" label={t('common:close')} onPress={navigation.goBack} />}
    />
  );
  const renderTrackButton = (variant: 'primary' | 'text') => (
    <Button
      label={t('submitted.track')}
      variant={variant}
      onPress={() => navigation.replace('RequestDetail', { requestId })}
    />
  );

  if (!request) {
    return (
      <Screen header={renderHeader(t('requests:detail.title'))}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </Screen>
    );
  }

  if (request.channel === 'post') {
    return (
      <Screen
        header={renderHeader(t('submitted.postalHeader'))}
        footer={
          <>
            <PdfActions request={request} />
            {renderTrackButton('text')}
          </>
        }
      >
        <OutcomeHeading request={request} />
        <PostalInstructions request={request} />
      </Screen>
    );
  }

  const hasBounced = request.status === 'failed';
  const bounceFooter = (
    <>
      <ErrorNotice error={statusChange.error} />
      <Button
        label={t('requests:actions.ready_to_post')}
        icon="email-outline"
        isLoading={statusChange.isPending}
        onPress={() => statusChange.mutate('ready_to_post')}
      />
      {renderTrackButton('text')}
    </>
  );

  return (
    <Screen
      header={renderHeader(t(hasBounced ? 'submitted.bouncedHeader' : 'submitted.emailHeader'))}
      footer={hasBounced ? bounceFooter : renderTrackButton('primary')}
    >
      <OutcomeHeading request={request} />
      <Card isPadded={false}>
        <ParcelRow parcel={request.parcel} subtitle={request.office?.name} />
      </Card>
      <Card isPadded={false}>
        {!hasBounced && (
          <>
            <ListRow
              icon="inbox-arrow-down-outline"
              title={t('submitted.replyTitle')}
              subtitle={t('submitted.replyMessage', { email })}
            />
            <Divider isInset />
          </>
        )}
        <ListRow
          icon="file-pdf-box"
          title={t('requests:pdf.open')}
          onPress={() => navigation.navigate('RequestPdf', { requestId, document: 'form' })}
        />
      </Card>
      {!hasBounced && <PushOffer />}
    </Screen>
  );
}
