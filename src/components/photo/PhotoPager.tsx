import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormat } from '../../hooks/useFormat';
import type { ReplyPhoto } from '../../stores/replyPhotos';
import { colors, spacing } from '../../theme';
import { IconButton, Text } from '../ui';
import { ZoomablePhoto } from './ZoomablePhoto';

type Props = { photos: ReplyPhoto[]; index: number; onIndexChange: (index: number) => void };

/** Opens on `index`. The arrows do what a swipe does, for screen readers and switch control. */
export function PhotoPager({ photos, index, onIndexChange }: Props) {
  const { t } = useTranslation('photos');
  const { formatDate } = useFormat();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const listRef = useRef<FlatList<ReplyPhoto>>(null);
  const [initialIndex] = useState(index);
  const [height, setHeight] = useState(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const currentPhoto = photos[index];

  const scrollToPage = (page: number) => listRef.current?.scrollToIndex({ index: page });

  return (
    <>
      <View style={styles.pages} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        <FlatList
          ref={listRef}
          data={photos}
          horizontal
          pagingEnabled
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          // A decoded photo takes tens of megabytes, so only the neighbours stay mounted.
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, page) => ({ index: page, length: width, offset: width * page })}
          onScroll={(event) => onIndexChange(Math.round(event.nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index: page }) => (
            <ZoomablePhoto
              photo={item}
              label={t('photoLabel', { number: page + 1, date: formatDate(item.takenAt) })}
              frame={{ width, height }}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )}
        />
      </View>
      <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-left"
            label={t('viewer.previous')}
            isDisabled={isZoomed || index === 0}
            onPress={() => scrollToPage(index - 1)}
          />
        )}
        <Text variant="caption" color="secondary" isCentered style={styles.caption}>
          {currentPhoto && t('viewer.caption', { date: formatDate(currentPhoto.takenAt) })}
        </Text>
        {photos.length > 1 && (
          <IconButton
            icon="chevron-right"
            label={t('viewer.next')}
            isDisabled={isZoomed || index === photos.length - 1}
            onPress={() => scrollToPage(index + 1)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: colors.black },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  caption: { flex: 1 },
});
