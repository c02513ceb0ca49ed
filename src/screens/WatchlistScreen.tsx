import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../components/ui';

export function WatchlistScreen() {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('tabs.watchlist')} />} />;
}
