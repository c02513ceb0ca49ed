import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { NextStatusButton } from '../components/request/NextStatusButton';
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
import { findNextStatus } from '../domain/requestTracking';
import { useRefresh } from '../hooks/useRefresh';
import type { ScreenProps } from '../navigation/types';
import { REQUESTS_QUERY_KEY } from '../services/requestCache';
import { useRequest } from '../services/requests';
import { spacing } from '../theme';

const QUERY_KEYS = [REQUESTS_QUERY_KEY];

export function RequestDetailScreen({ navigation, route }: ScreenProps<'RequestDetail'>) {
  const { requestId } = route.params;
  const { t } = useTranslation('requests');
  const { data: request, error, refetch } = useRequest(requestId);
  const statusActions = useStatusActions(requestId);
  const refreshProps = useRefresh(QUERY_KEYS);
  const openPdf = () => navigation.navigate('RequestPdf', { requestId, document: 'form' });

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

  const nextStatus = findNextStatus(request);
  const undoButton = request.canUndo && (
    <Button
      label={t('actions.undo')}
      icon="undo"
      variant="text"
      isCompact
      style={styles.undo}
      isDisabled={statusActions.isPending}
      onPress={() => statusActions.changeStatus('undo')}
    />
  );
  return (
    <Screen
      header={header}
      footer={nextStatus && <NextStatusButton status={nextStatus} actions={statusActions} />}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <RefreshNotice hasFailed={!!error} onRetry={refetch} />
      <RequestOverview request={request} undoButton={undoButton} onOpenPdf={openPdf} />
    </Screen>
  );
}

const styles = StyleSheet.create({ undo: { marginBottom: -spacing.sm } });
