import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';

import type { RootStackParamList } from '../navigation/types';

type StackNavigation = Pick<NativeStackNavigationProp<RootStackParamList>, 'addListener'>;

/**
 * True from when another screen has covered that of `navigation` until it has slid away.
 * Focus returns earlier, at the start of that animation.
 */
export function useIsCovered(navigation: StackNavigation): boolean {
  const [isCovered, setIsCovered] = useState(false);
  useEffect(
    () => navigation.addListener('transitionEnd', ({ data }) => setIsCovered(data.closing)),
    [navigation],
  );
  return isCovered;
}
