import { View } from 'react-native';

import { Text } from '../ui';

/** A title and its explanation inside a data block, such as why the data is missing. */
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
