import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button, Card, IconTile, Text, type IconName } from '../ui';

type Props = {
  icon: IconName;
  title: string;
  description: string;
  actionLabel: string;
  isDisabled: boolean;
  onPress: () => Promise<void>;
};

export function OfferCard({ icon, title, description, actionLabel, isDisabled, onPress }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        </View>
      </View>
      <Button label={actionLabel} variant="secondary" isDisabled={isDisabled} onPress={onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1, gap: 1 },
});
