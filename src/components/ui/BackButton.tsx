import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton({ onPress }: { onPress?: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack() {
    // The screen loses focus on the first tap, so a double tap pops one screen only.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <IconButton icon="arrow-left" label={t('back')} onPress={onPress ?? goBack} />;
}
