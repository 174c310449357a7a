import { eld } from 'eld/medium';

const LATIN_LANGUAGES = ['en', 'vi'];
eld.setLanguageSubset(LATIN_LANGUAGES);

const ADDRESSES = /https?:\/\/\S+|[\w.+-]{1,64}@[\w.-]+/g;
const HANGUL = /\p{Script=Hangul}/gu;
const HAN = /\p{Script=Han}/gu;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/gu;
const LATIN_WORDS = /\p{Script=Latin}+/gu;
const VIETNAMESE_LETTER = /[ăđĩơũư\u1ea0-\u1ef9]/i;

// Common characters that only one of the two languages writes.
const CHINESE_ONLY = /[们們这這吗嗎呢吧你您么麼个请谢说没卖买间钱东车门问时还过给对找很为电话]/;
const JAPANESE_ONLY = /[々駅円売蔵働込払気対応関発経験歩県様譲価楽図広転単]/;

// Scripts are compared by their share of the words. Capitalized Latin words count for less,
// since they are often names of products or places within a sentence in another language.
const HANGUL_PER_WORD = 2.5;
const HAN_OR_KANA_PER_WORD = 1.7;
const CAPITALIZED_WORD_WEIGHT = 0.25;

const MIN_KANA_SHARE = 0.15;
const MIN_VIETNAMESE_WORD_SHARE = 0.35;
const MIN_SAMPLE_WORDS = 3;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

function isLowerCase(word) {
  return word === word.toLowerCase();
}

function weighLatinWords(words) {
  const getWeight = (word) => (isLowerCase(word) ? 1 : CAPITALIZED_WORD_WEIGHT);
  return words.reduce((sum, word) => sum + getWeight(word), 0);
}

function detectHanLanguage(text, authorLanguage) {
  const kanaCount = countMatches(text, KANA);
  if (kanaCount / (kanaCount + countMatches(text, HAN)) >= MIN_KANA_SHARE) return 'ja';
  if (CHINESE_ONLY.test(text)) return 'zh';
  return kanaCount > 0 || JAPANESE_ONLY.test(text) || authorLanguage === 'ja' ? 'ja' : 'zh';
}

function detectLatinLanguage(words, authorLanguage) {
  const vietnameseWords = words.filter((word) => VIETNAMESE_LETTER.test(word));
  const vietnameseShare = weighLatinWords(vietnameseWords) / weighLatinWords(words);
  if (vietnameseShare >= MIN_VIETNAMESE_WORD_SHARE) return 'vi';

  const lowerCaseWords = words.filter(isLowerCase);
  const sample = lowerCaseWords.length >= MIN_SAMPLE_WORDS ? lowerCaseWords : words;
  const result = eld.detect(sample.join(' '));
  if (!result.isReliable() && LATIN_LANGUAGES.includes(authorLanguage)) return authorLanguage;
  return result.language || 'en';
}

/** Detects which of our languages `texts` are in. `authorLanguage` decides only when in doubt. */
export function detectLanguage(texts, authorLanguage) {
  const text = texts.join('\n').replace(ADDRESSES, ' ');
  const latinWords = text.match(LATIN_WORDS) ?? [];

  const hangulWeight = countMatches(text, HANGUL) / HANGUL_PER_WORD;
  const hanWeight = (countMatches(text, HAN) + countMatches(text, KANA)) / HAN_OR_KANA_PER_WORD;
  const maxWeight = Math.max(hangulWeight, hanWeight, weighLatinWords(latinWords));

  if (maxWeight === 0) return authorLanguage;
  if (maxWeight === hangulWeight) return 'ko';
  if (maxWeight === hanWeight) return detectHanLanguage(text, authorLanguage);
  return detectLatinLanguage(latinWords, authorLanguage);
}
