import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { AdBannerProps } from '../../src/adapters/commerce/types';

/** Fails on a long press, or from the start when the storage key `dev.adBanner` is "failed". */
export function FakeAdBanner({ style }: AdBannerProps) {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    AsyncStorage.getItem('dev.adBanner').then((outcome) => setIsLoaded(outcome !== 'failed'));
  }, []);

  if (!isLoaded) return null;
  return (
    <Pressable
      testID="ad-banner"
      onLongPress={() => setIsLoaded(false)}
      style={[styles.banner, style]}
    >
      <Text style={styles.label}>Publicité</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#e2e8f0',
  },
  label: { fontSize: 12, color: '#475569' },
});
