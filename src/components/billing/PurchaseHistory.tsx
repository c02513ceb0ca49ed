import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePurchaseHistory } from '../../services/billing';
import { Button, Card, ErrorNotice, ErrorState, ListRow, ListSkeleton, RowsCard } from '../ui';

const ICONS = {
  single_request: 'ticket-confirmation-outline',
  watch_monthly: 'eye-outline',
} as const;

export function PurchaseHistory() {
  const { t } = useTranslation('billing');
  const { formatDate, formatDay } = useFormat();
  const query = usePurchaseHistory();
  const { data: purchases, error } = query;
  if (!purchases) {
    return error ? <ErrorState error={error} onRetry={query.refetch} /> : <ListSkeleton />;
  }
  if (purchases.length === 0) {
    return (
      <Card isPadded={false} variant="dashed">
        <ListRow
          icon="receipt-text-outline"
          title={t('history.empty')}
          subtitle={t('history.emptyHint')}
        />
      </Card>
    );
  }

  return (
    <>
      <RowsCard>
        {purchases.map(({ id, productId, purchasedAt, expiresAt }) => (
          <ListRow
            key={id}
            icon={ICONS[productId]}
            title={t(`history.${productId}`)}
            subtitle={
              expiresAt
                ? t('history.period', {
                    start: formatDay(purchasedAt),
                    end: formatDate(expiresAt),
                  })
                : formatDate(purchasedAt)
            }
          />
        ))}
      </RowsCard>
      {query.isFetchNextPageError && <ErrorNotice error={error} />}
      {query.hasNextPage && (
        <Button
          label={t('history.showMore')}
          variant="text"
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
