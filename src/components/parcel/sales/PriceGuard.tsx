import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/**
 * A sale price and an owner's name must never be displayed together, and a screen above this one
 * may show a reply photo. The children are mounted only while their screen is focused, and their
 * height is kept so that the scroll offset survives.
 */
export function PriceGuard({ children, style }: Props) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  return (
    <View
      testID="price-guard"
      style={[style, !isFocused && { height }]}
      onLayout={({ nativeEvent }) => isFocused && setHeight(nativeEvent.layout.height)}
    >
      {isFocused && children}
    </View>
  );
}
