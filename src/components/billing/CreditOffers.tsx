import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../adapters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAccount } from '../../services/account';
import { useProduct, usePurchase, useRewardedVideo } from '../../services/billing';
import { showSnackbar } from '../../stores/snackbar';
import { spacing } from '../../theme';
import { ListSkeleton, Notice, OfflineNotice } from '../ui';
import { LimitNotice } from './LimitNotice';
import { OfferCard } from './OfferCard';
import { PendingGrantNotice } from './PendingGrantNotice';
import { StoreErrorNotice } from './StoreErrorNotice';
import { useCheckout } from './useCheckout';

/** Offers one more request. While a legal limit is reached, it shows that limit and no offer. */
export function CreditOffers() {
  const { t } = useTranslation('billing');
  const { rewards } = useAdapters();
  const isOnline = useIsOnline();
  const reachedLimit = useAccount().data?.quota.reachedLimit;
  const product = useProduct('single_request');
  const purchase = usePurchase('single_request');
  const video = useRewardedVideo();
  const { runCheckout, isRunning, errorMessage, pendingKinds } = useCheckout();

  if (reachedLimit) return <LimitNotice limit={reachedLimit} />;
  if (product.isPending) return <ListSkeleton rowCount={2} />;
  if (product.data === null && !rewards.isAvailable) {
    return <Notice title={t('noOffer.title')} message={t('noOffer.message')} />;
  }

  async function addCredit(kind: 'purchase' | 'video') {
    const { mutateAsync } = kind === 'purchase' ? purchase : video;
    if (await runCheckout(kind, mutateAsync)) showSnackbar(t('creditAdded'));
  }

  const isDisabled = isRunning || !isOnline;
  return (
    <View style={styles.offers}>
      <OfflineNotice message={t('offline')} />
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      {pendingKinds.map((kind) => (
        <PendingGrantNotice key={kind} kind={kind} />
      ))}
      {rewards.isAvailable && (
        <OfferCard
          icon="play-circle-outline"
          title={t('video.title')}
          description={t('video.description')}
          actionLabel={t('video.action')}
          isDisabled={isDisabled}
          onPress={() => addCredit('video')}
        />
      )}
      {product.data ? (
        <OfferCard
          icon="ticket-confirmation-outline"
          title={t('purchase.title')}
          description={t('purchase.description')}
          actionLabel={t('purchase.action', { price: product.data.price })}
          // A second payment would be a mistake while the first awaits its confirmation.
          isDisabled={isDisabled || pendingKinds.includes('receipt')}
          onPress={() => addCredit('purchase')}
        />
      ) : (
        product.isError && isOnline && <StoreErrorNotice onRetry={product.refetch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ offers: { gap: spacing.md } });
