import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../components/ui';

export function RequestsScreen() {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('tabs.requests')} />} />;
}
