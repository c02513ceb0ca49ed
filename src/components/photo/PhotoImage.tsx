import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../adapters';
import type { ReplyPhoto } from '../../stores/replyPhotos';

type Props = { photo: ReplyPhoto; variant: 'thumbnail' | 'full' };

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ photo, variant }: Props) {
  const { photos } = useAdapters();
  const navigation = useNavigation();
  const isThumbnail = variant === 'thumbnail';

  // A screen that slid away would show the photo beside the prices of the screen below it.
  useEffect(() => navigation.setOptions({ animation: 'none' }), [navigation]);

  return (
    <Image
      source={{ uri: photos.getUri(photo.fileName) }}
      contentFit={isThumbnail ? 'cover' : 'contain'}
      // Zooming needs every pixel.
      allowDownscaling={isThumbnail}
      // A disk cache would keep a copy after the photo is deleted.
      cachePolicy="none"
      testID="reply-photo"
      style={StyleSheet.absoluteFill}
    />
  );
}
