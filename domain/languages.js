export const LANGUAGES = ['ko', 'en', 'vi', 'ja', 'zh'];
export const DEFAULT_LANGUAGE = 'en';

/** Returns the first supported language among BCP 47 tags given in order of preference. */
export function selectLanguage(languageTags) {
  const codes = languageTags.map((tag) => tag.trim().toLowerCase().split(/[-_;]/)[0]);
  return codes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}
