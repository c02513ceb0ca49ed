import { StyleSheet, Text, View } from 'react-native';
import Animated from 'react-native-reanimated';

import type { RewardResult, Rewards } from '../../src/adapters/commerce/types';
import { showSheet } from './DevOverlay';
import { postJson } from './postJson';
import { SandboxSheet } from './SandboxSheet';

const progressAnimation = {
  animationName: { from: { width: '0%' }, to: { width: '100%' } },
  animationDuration: 3000,
  animationTimingFunction: 'linear',
} as const;

function showVideoSheet() {
  return showSheet<RewardResult>((close) => (
    <SandboxSheet
      title="Vidéo récompensée"
      description="Vidéo de test. Choisissez comment elle se termine."
      actions={[
        {
          label: 'Terminer la vidéo',
          testID: 'sandbox-succeed',
          onPress: () => close('completed'),
        },
        { label: 'Fermer la vidéo', testID: 'sandbox-cancel', onPress: () => close('dismissed') },
        { label: 'Simuler un échec', testID: 'sandbox-fail', onPress: () => close('failed') },
      ]}
    >
      <View style={styles.video}>
        <Text style={styles.caption}>Votre publicité ici</Text>
        <Animated.View style={[styles.progress, progressAnimation]} />
      </View>
    </SandboxSheet>
  ));
}

/** Returns an ad provider that confirms each completed video to the dev server at `devUrl`. */
export function createFakeRewards(devUrl: string): Rewards {
  return {
    isAvailable: true,
    async showRewarded(rewardId) {
      const result = await showVideoSheet();
      if (result !== 'completed') return result;
      const response = await postJson(`${devUrl}/ads/completions`, { rewardId });
      return response ? 'completed' : 'failed';
    },
  };
}

const styles = StyleSheet.create({
  video: {
    aspectRatio: 16 / 9,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: '#1c1c1e',
  },
  caption: { fontSize: 20, fontWeight: '700', color: '#ffffff' },
  progress: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    width: '100%',
    height: 5,
    backgroundColor: '#facc15',
  },
});
