import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { RefreshNotice } from '../components/request/RefreshNotice';
import { RequestOverview } from '../components/request/RequestOverview';
import { useStatusActions } from '../components/request/useStatusActions';
import {
  BackButton,
  Button,
  ErrorState,
  Header,
  IconButton,
  ListSkeleton,
  Screen,
} from '../components/ui';
import type { RequestStatus } from '../domain/api.gen';
import { useRefresh } from '../hooks/useRefresh';
import type { ScreenProps } from '../navigation/types';
import { REQUESTS_QUERY_KEY, useRequest } from '../services/requests';
import { spacing } from '../theme';

const QUERY_KEYS = [REQUESTS_QUERY_KEY];

/** The statuses that have a button. The server's `allowedStatuses` decides which one is shown. */
const USER_STATUSES = [
  'ready_to_post',
  'posted',
  'taken_in_charge',
  'notified',
] satisfies RequestStatus[];

export function RequestDetailScreen({ navigation, route }: ScreenProps<'RequestDetail'>) {
  const { requestId } = route.params;
  const { t } = useTranslation('requests');
  const { data: request, error, refetch } = useRequest(requestId);
  const { changeStatus, isPending } = useStatusActions(requestId);
  const refreshProps = useRefresh(QUERY_KEYS);
  const openPdf = () => navigation.navigate('RequestPdf', { requestId, document: 'form' });
  const nextStatus = USER_STATUSES.find((status) => status === request?.allowedStatuses[0]);

  const header = (
    <Header
      title={t('detail.title')}
      left={<BackButton />}
      right={
        request && <IconButton icon="file-pdf-box" label={t('detail.openPdf')} onPress={openPdf} />
      }
    />
  );
  if (!request) {
    return (
      <Screen header={header}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <ListSkeleton />}
      </Screen>
    );
  }

  const nextButton = nextStatus && (
    <Button
      label={t(`actions.${nextStatus}`)}
      icon={nextStatus === 'ready_to_post' ? 'email-outline' : 'check'}
      isLoading={isPending}
      onPress={() => changeStatus(nextStatus)}
    />
  );
  const undoButton = request.canUndo && (
    <Button
      label={t('actions.undo')}
      icon="undo"
      variant="text"
      isCompact
      style={styles.undo}
      isDisabled={isPending}
      onPress={() => changeStatus('undo')}
    />
  );
  return (
    <Screen
      header={header}
      footer={nextButton}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <RefreshNotice hasFailed={!!error} onRetry={refetch} />
      <RequestOverview request={request} undoButton={undoButton} onOpenPdf={openPdf} />
    </Screen>
  );
}

const styles = StyleSheet.create({ undo: { marginBottom: -spacing.sm } });
