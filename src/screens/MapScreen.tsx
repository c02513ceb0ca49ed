import { useTranslation } from 'react-i18next';

import { Header, Screen } from '../components/ui';

export function MapScreen() {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('appName')} />} />;
}
