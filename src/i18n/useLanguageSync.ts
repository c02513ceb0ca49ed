import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { useAdapters } from '../adapters';
import { selectLanguage } from '../domain/language';
import { useSettingsStore } from '../stores/settings';
import { i18n } from '.';

/** Applies the language of the settings, or else that of the device. */
export function useLanguageSync() {
  const { notifications } = useAdapters();
  const override = useSettingsStore((state) => state.language);
  const locales = useLocales();
  const language = override ?? selectLanguage(locales.map((locale) => locale.languageCode));

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    void notifications.configure(i18n.t('notificationChannel', { lng: language }));
  }, [language, notifications]);
}
