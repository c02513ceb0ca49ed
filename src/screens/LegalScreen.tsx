import { useTranslation } from 'react-i18next';

import { OperatorCard } from '../components/account/OperatorCard';
import { BackButton, Header, ListRow, RowsCard, Screen } from '../components/ui';
import type { ScreenProps } from '../navigation/types';

const PAGES = [
  ['independence', 'information-outline'],
  ['freeRoute', 'bank-outline'],
  ['terms', 'file-sign'],
  ['privacy', 'shield-lock-outline'],
  ['sources', 'database-outline'],
] as const;

export function LegalScreen({ navigation }: ScreenProps<'Legal'>) {
  const { t } = useTranslation('legal');
  return (
    <Screen header={<Header title={t('header')} left={<BackButton />} />}>
      <RowsCard>
        {PAGES.map(([page, icon]) => (
          <ListRow
            key={page}
            icon={icon}
            title={t(`${page}.title`)}
            subtitle={t(`${page}.summary`)}
            onPress={() => navigation.navigate('LegalPage', { page })}
          />
        ))}
      </RowsCard>
      <OperatorCard />
    </Screen>
  );
}
