import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useAdapters } from '../../adapters';
import type { ReplyPhoto } from '../../stores/replyPhotos';

type Props = { photo: ReplyPhoto; variant: 'thumbnail' | 'full' };

/** Fills its parent, which carries the accessible name. */
export function PhotoImage({ photo, variant }: Props) {
  const { photos } = useAdapters();
  const isThumbnail = variant === 'thumbnail';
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
