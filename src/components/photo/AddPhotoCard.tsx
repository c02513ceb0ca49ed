import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card, IconButton, ListRow } from '../ui';
import { useAddPhotos, type PhotoTarget } from './useAddPhotos';

export function AddPhotoCard(target: PhotoTarget) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const { addFromLibrary } = useAddPhotos(target);
  return (
    <Card variant="dashed" isPadded={false}>
      <ListRow
        icon="camera-plus-outline"
        title={t('add')}
        subtitle={t('addHint')}
        onPress={() => navigation.navigate('ReplyCamera', target)}
        action={
          <IconButton
            icon="image-multiple-outline"
            variant="plain"
            label={t('pick')}
            onPress={addFromLibrary}
          />
        }
      />
    </Card>
  );
}
