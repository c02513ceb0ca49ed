import { useTranslation } from 'react-i18next';

import { BackButton, Header, Screen } from '../../components/ui';

export function NewRequestScreen() {
  const { t } = useTranslation();
  return <Screen header={<Header title={t('appName')} left={<BackButton />} />} />;
}
