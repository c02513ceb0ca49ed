import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OPERATOR } from '../../config/operator';
import { Card, SectionTitle, Text } from '../ui';

const FIELDS = ['name', 'registration', 'address', 'email', 'host'] as const;

export function OperatorCard() {
  const { t } = useTranslation('legal');
  const fields = FIELDS.filter((field) => OPERATOR[field]);
  return (
    <>
      <SectionTitle title={t('operator.title')} />
      <Card>
        {fields.length === 0 && <Text color="secondary">{t('operator.missing')}</Text>}
        {fields.map((field) => (
          <View key={field} accessible>
            <Text variant="caption" color="secondary">
              {t(`operator.${field}`)}
            </Text>
            <Text selectable>{OPERATOR[field]}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}
