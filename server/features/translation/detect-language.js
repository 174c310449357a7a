import { removeDiacritics } from '../../../domain/text.js';

const ADDRESSES = /https?:\/\/\S+|[\w.+-]{1,64}@[\w.-]+/g;
const HANGUL = /\p{Script=Hangul}/gu;
const HAN = /\p{Script=Han}/gu;
const KANA = /[\p{Script=Hiragana}\p{Script=Katakana}]/gu;
const LATIN_WORDS = /\p{Script=Latin}+/gu;
const VIETNAMESE_LETTER = /[ăđĩơũư\u1ea0-\u1ef9]/i;

// Every Vietnamese word is written as one syllable of a fixed shape, which few English words have.
// That holds without accents too. The common English words that fit are evidence for neither.
const VIETNAMESE_SYLLABLE =
  /^(?:ngh?|[cgknpt]h|gi|qu|tr|[bcdghklmnprstvx])?(?:(?:[aeiou]|[iuy]e|o[ae]|u[aoy]|uye)(?:ch|n[gh]|[cmnpt])?|y|a[iouy]|e[ou]|i[au]|[ou]i|[iy]eu|oa[iy]|u(?:ay|o[iu]|u|ya))$/i;
const SHARED_WORD =
  /^(?:[a-z]|a[mnt]|be|but|by|can|day|do|get|got?|h[ei]|i[nt]|let|long|may|m[ey]|not?|o[kn]|pay|sat|so|sun|tha[nt]|the[mn]?|to|up)$/i;

// Common characters that only one of the two languages writes.
const CHINESE_ONLY = /[们們这這吗嗎呢吧你您么麼个请谢说没卖买间钱东车门问时还过给对找很为电话]/;
const JAPANESE_ONLY = /[々駅円売蔵働込払気対応関発経験歩県様譲価楽図広転単]/;

// Scripts are compared by their share of the words. Capitalized Latin words count for less,
// since they are often names of products or places within a sentence in another language.
const HANGUL_PER_WORD = 2.5;
const HAN_OR_KANA_PER_WORD = 1.7;
const CAPITALIZED_WORD_WEIGHT = 0.25;

const MIN_KANA_SHARE = 0.15;
const MIN_LATIN_MARGIN = 0.15;

function countMatches(text, pattern) {
  return text.match(pattern)?.length ?? 0;
}

function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

function weighLatinWord(word) {
  return word === word.toLowerCase() ? 1 : CAPITALIZED_WORD_WEIGHT;
}

function detectHanLanguage(text, authorLanguage) {
  const kanaCount = countMatches(text, KANA);
  if (kanaCount / (kanaCount + countMatches(text, HAN)) >= MIN_KANA_SHARE) return 'ja';
  if (CHINESE_ONLY.test(text)) return 'zh';
  return kanaCount > 0 || JAPANESE_ONLY.test(text) || authorLanguage === 'ja' ? 'ja' : 'zh';
}

/** Positive for Vietnamese and negative for English. A shape alone is the weaker evidence. */
function scoreLatinWord(word) {
  if (SHARED_WORD.test(word)) return 0;
  if (VIETNAMESE_LETTER.test(word)) return 3;
  return VIETNAMESE_SYLLABLE.test(removeDiacritics(word)) ? 2 : -3;
}

function detectLatinLanguage(words, authorLanguage) {
  const scores = words.map((word) => scoreLatinWord(word) * weighLatinWord(word));
  const balance = sumBy(scores, (score) => score);
  const isInDoubt = Math.abs(balance) <= MIN_LATIN_MARGIN * sumBy(scores, Math.abs);
  const isVietnamese = isInDoubt ? authorLanguage === 'vi' : balance > 0;
  return isVietnamese ? 'vi' : 'en';
}

/** Detects which of our languages `texts` are in. `authorLanguage` decides only when in doubt. */
export function detectLanguage(texts, authorLanguage) {
  const text = texts.join('\n').replace(ADDRESSES, ' ');
  const latinWords = text.match(LATIN_WORDS) ?? [];

  const hangulWeight = countMatches(text, HANGUL) / HANGUL_PER_WORD;
  const hanWeight = (countMatches(text, HAN) + countMatches(text, KANA)) / HAN_OR_KANA_PER_WORD;
  const maxWeight = Math.max(hangulWeight, hanWeight, sumBy(latinWords, weighLatinWord));

  if (maxWeight === 0) return authorLanguage;
  if (maxWeight === hangulWeight) return 'ko';
  if (maxWeight === hanWeight) return detectHanLanguage(text, authorLanguage);
  return detectLatinLanguage(latinWords, authorLanguage);
}
