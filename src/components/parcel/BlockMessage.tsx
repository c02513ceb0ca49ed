import { View } from 'react-native';

import { Text } from '../ui';

/** Stands in a block for data that is missing, with the reason. */
export function BlockMessage({ title, message }: { title: string; message: string }) {
  return (
    <View accessible>
      <Text variant="strong">{title}</Text>
      <Text variant="caption" color="secondary">
        {message}
      </Text>
    </View>
  );
}
