import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet, View } from 'react-native';

import { LINK_PREFIX } from '../../config/links';
import type { Parcel } from '../../domain/api.gen';
import { formatParcelTitle } from '../../domain/parcelId';
import { useWatchToggle } from '../../hooks/useWatchToggle';
import { showSnackbar } from '../../stores/snackbar';
import { MIN_TARGET_SIZE, palettes, spacing } from '../../theme';
import { Button, IconButton } from '../ui';

export function ParcelActions({ parcel }: { parcel: Parcel }) {
  const { t } = useTranslation('parcel');
  const navigation = useNavigation();
  const { isWatched, isPending, toggleWatch } = useWatchToggle(parcel);

  async function shareParcel() {
    const title = formatParcelTitle(parcel.id, parcel.communeName);
    const link = `${LINK_PREFIX}parcels/${parcel.id}`;
    try {
      await Share.share({ title, message: t('share.message', { title, link }) });
    } catch {
      showSnackbar(t('share.failure'));
    }
  }

  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={isWatched ? 'eye-check' : 'eye-outline'}
        label={t(isWatched ? 'watched' : 'watch')}
        accessibilityLabel={t(isWatched ? 'unwatch' : 'watch')}
        isLoading={isPending}
        onPress={toggleWatch}
        style={[styles.button, isWatched && styles.watched]}
      />
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('replies')}
        onPress={() => navigation.navigate('Replies', { parcelId: parcel.id })}
        style={styles.button}
      />
      <IconButton icon="share-variant-outline" label={t('share.label')} onPress={shareParcel} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.xs },
  watched: { borderColor: palettes.dark.icon, backgroundColor: palettes.dark.tones.info.chip },
});
