import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useProduct, usePurchase } from '../../services/billing';
import { showSnackbar } from '../../stores/snackbar';
import { spacing } from '../../theme';
import { LegalLinks } from '../account/LegalLinks';
import {
  Button,
  FeatureList,
  Notice,
  OfflineNotice,
  Skeleton,
  Text,
  WelcomeLayout,
  WelcomePage,
} from '../ui';
import { PendingGrantNotice } from './PendingGrantNotice';
import { RestoreButton } from './RestoreButton';
import { StoreErrorNotice } from './StoreErrorNotice';
import { useCheckout } from './useCheckout';

const FEATURES = [
  ['sales', 'currency-eur'],
  ['zoning', 'home-city-outline'],
  ['alerts', 'bell-ring-outline'],
] as const;

const PRICE_HEIGHT = 30;

type Props = {
  /** A control at the top right. */
  action?: ReactNode;
  /** Keeps the button busy after the purchase. */
  isFinishing?: boolean;
};

export function Paywall({ action, isFinishing = false }: Props) {
  const { t } = useTranslation('billing');
  const isOnline = useIsOnline();
  const product = useProduct('watch_monthly');
  const purchase = usePurchase('watch_monthly');
  const { runCheckout, isRunning, errorMessage, pendingKinds } = useCheckout();
  const hasPendingReceipt = pendingKinds.includes('receipt');
  const isUnavailable = product.data === null;

  async function buySubscription() {
    if (await runCheckout('purchase', purchase.mutateAsync)) showSnackbar(t('paywall.subscribed'));
  }

  const footer = isUnavailable ? (
    <View style={styles.unavailable}>
      <Notice title={t('paywall.unavailableTitle')} message={t('paywall.unavailable')} />
    </View>
  ) : (
    <>
      <View style={styles.offer}>
        <OfflineNotice message={t('offline')} />
        {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        {hasPendingReceipt && <PendingGrantNotice kind="receipt" />}
        {product.isLoadingError && isOnline && <StoreErrorNotice onRetry={product.refetch} />}
        {product.isPending && (
          <Skeleton width={160} height={PRICE_HEIGHT} style={styles.centered} />
        )}
        {product.data ? (
          <Text variant="title" isCentered>
            {product.data.price} <Text>{t('paywall.period')}</Text>
          </Text>
        ) : null}
        <Text variant="small" color="secondary" isCentered>
          {t('paywall.terms')}
        </Text>
        <Button
          label={t('paywall.subscribe')}
          isLoading={isFinishing}
          isDisabled={!product.data || !isOnline || hasPendingReceipt}
          onPress={buySubscription}
        />
      </View>
      <LegalLinks style={styles.links}>
        <RestoreButton isCompact isDisabled={!isOnline || isRunning || isFinishing} />
      </LegalLinks>
    </>
  );

  return (
    <WelcomeLayout action={action} footer={footer}>
      <WelcomePage
        artworkIcon="eye-outline"
        headline={t('paywall.headline')}
        accentHeadline={t('paywall.accentHeadline')}
      >
        <FeatureList
          features={FEATURES.map(([name, icon]) => ({
            icon,
            title: t(`paywall.${name}.title`),
            description: t(`paywall.${name}.description`),
          }))}
        />
      </WelcomePage>
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({
  unavailable: { marginBottom: spacing.md },
  offer: { gap: spacing.sm },
  centered: { alignSelf: 'center' },
  // The negative margin keeps the three links on one line at 320 dp.
  links: { justifyContent: 'center', marginHorizontal: -spacing.lg },
});
