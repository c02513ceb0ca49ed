import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showSnackbar } from '../stores/snackbar';

/** Returns a function that opens a web or `tel:` URL. A tablet may have no app for the latter. */
export function useOpenLink() {
  const { t } = useTranslation('requests');
  return (url: string) => void openURL(url).catch(() => showSnackbar(t('linkFailed')));
}
