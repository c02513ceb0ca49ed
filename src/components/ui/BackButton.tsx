import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import { IconButton } from './IconButton';

export function BackButton() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return <IconButton icon="arrow-left" label={t('back')} onPress={closeScreen} />;
}
