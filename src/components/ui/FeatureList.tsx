import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export type Feature = { icon: IconName; title: string; description: string };

/** The card of a welcome page. */
export function FeatureList({ features }: { features: Feature[] }) {
  return (
    <Card style={styles.card}>
      {features.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.feature}>
          <Icon name={icon} />
          <View style={styles.texts}>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" color="secondary">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 18, paddingRight: spacing.md, borderRadius: radius.sheet },
  feature: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  texts: { flex: 1 },
});
