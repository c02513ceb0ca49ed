import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { BalanceCard } from '../components/account/BalanceCard';
import { CreditOffers } from '../components/billing/CreditOffers';
import { BackButton, Card, Header, ListRow, Screen, SectionTitle, Text } from '../components/ui';
import { useRefresh } from '../hooks/useRefresh';
import type { ScreenProps } from '../navigation/types';
import { ACCOUNT_QUERY_KEY, useAccount } from '../services/account';

const QUERY_KEYS = [ACCOUNT_QUERY_KEY];

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>) {
  const { t } = useTranslation('billing');
  const { data: account } = useAccount();
  const refreshProps = useRefresh(QUERY_KEYS);
  if (!account) return null;

  const { weekLimit, monthLimit, reachedLimit } = account.quota;
  return (
    <Screen
      header={<Header title={t('credits.title')} left={<BackButton />} />}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <BalanceCard account={account} />
      {!reachedLimit && <SectionTitle title={t('credits.offers')} />}
      <CreditOffers />
      <Card isPadded={false}>
        <ListRow
          icon="bank-outline"
          title={t('credits.freeRouteTitle')}
          subtitle={t('credits.freeRouteSubtitle')}
          onPress={() => navigation.navigate('LegalPage', { page: 'freeRoute' })}
        />
      </Card>
      <Text variant="caption" color="secondary">
        {t('credits.limits', { weekLimit, monthLimit })}
      </Text>
    </Screen>
  );
}
