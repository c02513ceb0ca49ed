import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { RootStackParamList } from './types';

const IsScreenCoveredContext = createContext(false);

type Props = {
  navigation: Pick<NativeStackNavigationProp<RootStackParamList>, 'addListener'>;
  children: ReactNode;
};

/** Wraps a whole screen, so that a component that mounts during a transition gets the right value. */
export function ScreenCoverProvider({ navigation, children }: Props) {
  const [isCovered, setIsCovered] = useState(false);
  useEffect(
    () => navigation.addListener('transitionEnd', ({ data }) => setIsCovered(data.closing)),
    [navigation],
  );
  return <IsScreenCoveredContext value={isCovered}>{children}</IsScreenCoveredContext>;
}

/**
 * True from when another screen has covered this one until it has slid away.
 * Focus returns earlier, at the start of that animation.
 */
export function useIsScreenCovered(): boolean {
  return use(IsScreenCoveredContext);
}
