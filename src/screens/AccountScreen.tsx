import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';

import { BalanceCard } from '../components/account/BalanceCard';
import { ProfileCard } from '../components/account/ProfileCard';
import { LimitNotice } from '../components/billing/LimitNotice';
import { useSubscriptionSummary } from '../components/billing/useSubscriptionSummary';
import { Button, Header, ListRow, OfflineNotice, RowsCard, Screen } from '../components/ui';
import { useRefresh } from '../hooks/useRefresh';
import type { TabScreenProps } from '../navigation/types';
import { ACCOUNT_QUERY_KEY, useAccount } from '../services/account';
import { useSignOut } from '../services/auth';
import { usePushPermission } from '../services/push';

const QUERY_KEYS = [ACCOUNT_QUERY_KEY];

export function AccountScreen({ navigation }: TabScreenProps<'Account'>) {
  const { t } = useTranslation(['account', 'billing', 'legal', 'common']);
  const { data: account } = useAccount();
  const subscriptionSummary = useSubscriptionSummary();
  const isPushEnabled = usePushPermission().permission === 'granted';
  const refreshProps = useRefresh(QUERY_KEYS);
  const signOut = useSignOut();
  if (!account) return null;

  const { reachedLimit } = account.quota;
  return (
    <Screen
      header={<Header title={t('common:tabs.account')} />}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <OfflineNotice />
      <ProfileCard account={account} onPress={() => navigation.navigate('EditProfile')} />
      <BalanceCard
        account={account}
        onAdd={reachedLimit ? undefined : () => navigation.navigate('Credits')}
      />
      {reachedLimit ? <LimitNotice limit={reachedLimit} /> : null}
      <RowsCard>
        <ListRow
          icon="receipt-text-outline"
          title={t('billing:history.title')}
          subtitle={subscriptionSummary}
          onPress={() => navigation.navigate('Purchases')}
        />
        <ListRow
          icon={isPushEnabled ? 'bell-outline' : 'bell-off-outline'}
          title={t('settings.notifications')}
          subtitle={t(isPushEnabled ? 'settings.enabled' : 'settings.disabled')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="cog-outline"
          title={t('settings.title')}
          subtitle={t('settings.subtitle')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="scale-balance"
          title={t('legal:title')}
          subtitle={t('legal:subtitle')}
          onPress={() => navigation.navigate('Legal')}
        />
      </RowsCard>
      <Button label={t('common:signOut')} variant="secondary" onPress={signOut} />
      <Button
        label={t('deletion.title')}
        variant="destructiveText"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Screen>
  );
}
