import { StyleSheet } from 'react-native';

import { Button, Card, CARD_PADDING, ListRow, type IconName } from '../ui';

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
    <Card isPadded={false}>
      <ListRow icon={icon} title={title} subtitle={description} />
      <Button
        label={actionLabel}
        variant="secondary"
        isDisabled={isDisabled}
        onPress={onPress}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ button: { margin: CARD_PADDING, marginTop: 0 } });
