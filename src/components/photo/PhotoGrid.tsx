import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import type { ReplyPhoto } from '../../stores/replyPhotos';
import { palettes, radius, spacing } from '../../theme';
import { SectionTitle, Touchable } from '../ui';
import { PhotoImage } from './PhotoImage';

/** No sale price may be mounted while this grid is on screen: a reply names the owner. */
export function PhotoGrid({ photos }: { photos: ReplyPhoto[] }) {
  const { t } = useTranslation('photos');
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t('sectionTitle')} count={photos.length} />
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={styles.cell}>
            <Touchable
              aria-label={t('photoLabel', { number: index + 1, date: formatDate(photo.takenAt) })}
              onPress={() =>
                navigation.navigate('ReplyViewer', { parcelId: photo.parcelId, photoId: photo.id })
              }
              style={styles.thumbnail}
            >
              <PhotoImage photo={photo} variant="thumbnail" />
            </Touchable>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: {
    aspectRatio: 3 / 4,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palettes.light.border,
    backgroundColor: palettes.light.track,
  },
});
