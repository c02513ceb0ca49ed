import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsScreenCovered } from '../../../navigation/ScreenCoverProvider';

type Props = { children: ReactNode; style?: StyleProp<ViewStyle> };

/**
 * A sale price and an owner's name must never be displayed together, and a screen above this one
 * may show a reply photo. The children are mounted only while their screen is the only one in
 * view, and their height is kept so that the scroll offset survives.
 */
export function PriceGuard({ children, style }: Props) {
  const isCovered = useIsScreenCovered();
  const isShown = useIsFocused() && !isCovered;
  const [height, setHeight] = useState(0);
  return (
    <View
      testID="price-guard"
      style={[style, !isShown && { height }]}
      onLayout={({ nativeEvent }) => isShown && setHeight(nativeEvent.layout.height)}
    >
      {isShown && children}
    </View>
  );
}
