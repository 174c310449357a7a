import { useTranslation } from 'react-i18next';

import { Tile } from './Icon.js';
import { PickerSheet } from './PickerSheet.js';
import { LANGUAGES } from '../../domain/languages.js';
import { useLanguageChoice } from '../contexts/language.js';
import { LANGUAGE_DETAILS } from '../locales/index.js';
import { tones } from '../styles/index.js';

export function LanguageSheet({ disclosure }) {
  const { t } = useTranslation();
  const { language: currentLanguage, chooseLanguage } = useLanguageChoice();

  const options = LANGUAGES.map((language) => {
    const { nativeName, glyph } = LANGUAGE_DETAILS[language];
    const isCurrent = language === currentLanguage;
    return {
      value: language,
      label: nativeName,
      detail: isCurrent ? t('language.current') : t(`language.names.${language}`),
      leading: <Tile text={glyph} tone={isCurrent ? tones.primary : tones.neutral} />,
    };
  });

  return (
    <PickerSheet
      disclosure={disclosure}
      title={t('language.sheetTitle')}
      subtitle={t('language.sheetSubtitle')}
      options={options}
      value={currentLanguage}
      onChange={chooseLanguage}
    />
  );
}
