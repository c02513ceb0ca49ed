import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OperatorCard } from '../components/account/OperatorCard';
import { BackButton, Card, Header, Screen, Text } from '../components/ui';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../theme';

export function LegalPageScreen({ route }: ScreenProps<'LegalPage'>) {
  const { t } = useTranslation('legal');
  const { page } = route.params;
  const sections = t(`${page}.sections`, { returnObjects: true });
  return (
    <Screen header={<Header title={t(`${page}.title`)} left={<BackButton />} />}>
      <Text variant="heading">{t(`${page}.introduction`)}</Text>
      <Card style={styles.card}>
        {sections.map(({ title, paragraphs }) => (
          <View key={title} style={styles.section}>
            <Text variant="strong" role="heading">
              {title}
            </Text>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} color="secondary" selectable>
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </Card>
      {page !== 'sources' && page !== 'freeRoute' && <OperatorCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: 20 }, section: { gap: spacing.sm } });
