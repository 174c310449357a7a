import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from './services.js';
import { selectLanguage } from '../../domain/languages.js';
import { createI18n } from '../locales/index.js';

const STORAGE_KEY = 'language';
const LanguageContext = createContext(null);

export function LanguageProvider({ children }) {
  const { storage, getDeviceLanguageTags } = useServices();
  const [i18n] = useState(createI18n);
  // `isUnsaved` marks a choice made on this device that the user record does not have yet.
  const [choice, setChoice] = useState(null);

  const applyChoice = useCallback(
    (nextChoice) => {
      i18n.changeLanguage(nextChoice.language);
      // Browsers select Japanese or Chinese glyphs and the screen reader's voice from this.
      if (Platform.OS === 'web') document.documentElement.lang = nextChoice.language;
      setChoice(nextChoice);
    },
    [i18n],
  );

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then((json) => {
      const deviceChoice = { language: selectLanguage(getDeviceLanguageTags()), isUnsaved: false };
      applyChoice(JSON.parse(json) ?? deviceChoice);
    });
  }, [storage, getDeviceLanguageTags, applyChoice]);

  const actions = useMemo(() => {
    function storeChoice(nextChoice) {
      applyChoice(nextChoice);
      storage.setItem(STORAGE_KEY, JSON.stringify(nextChoice));
    }
    return {
      chooseLanguage: (language) => storeChoice({ language, isUnsaved: true }),
      adoptSavedLanguage: (language) => storeChoice({ language, isUnsaved: false }),
    };
  }, [storage, applyChoice]);

  const value = useMemo(() => ({ ...choice, ...actions }), [choice, actions]);

  if (!choice) return null;
  return (
    <LanguageContext.Provider value={value}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LanguageContext.Provider>
  );
}

export function useLanguageChoice() {
  return useContext(LanguageContext);
}
