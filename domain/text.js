const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]|\p{Cs}/gu;
const LONG_MARK_RUNS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;
const DASHES = /[\p{Pd}\u2212\u30fc\u1173]/gu;

/** Normalization takes quadratic time in a run of combining marks, so runs are cut at 30. */
function normalizeUnicode(text, form) {
  return text.replace(CONTROL_CHARACTERS, '').replace(LONG_MARK_RUNS, '$1').normalize(form);
}

/** Normalizes free text to NFC. NFKC is unsuitable here because it rewrites jamo such as ㅋㅋ. */
export function normalizeText(text) {
  const normalized = normalizeUnicode(text, 'NFC').trim();
  return /^[\s\p{Cf}\u3164]*$/u.test(normalized) ? '' : normalized;
}

export function normalizeLine(text) {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Folds full-width characters and dash variants to ASCII, and removes invisible characters. */
export function foldWidth(text) {
  return normalizeLine(normalizeUnicode(text, 'NFKC').replace(/\p{Cf}/gu, '')).replace(DASHES, '-');
}

/** Reduces a typed code or document number to upper-case letters and digits. */
export function compactCode(text) {
  return foldWidth(text).replace(/[ .-]/g, '').toUpperCase();
}

export function removeDiacritics(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd')
    .replace(/Đ/g, 'D')
    .normalize('NFC');
}

/** Builds a search key that ignores case, accents, width, spacing, hyphens and kana script. */
export function buildSearchKey(text) {
  return removeDiacritics(foldWidth(text))
    .toLowerCase()
    .replace(/[\s-]/g, '')
    .replace(/[ぁ-ゖ]/g, (hiragana) => String.fromCharCode(hiragana.charCodeAt(0) + 0x60));
}

export function matchesSearch(candidates, query) {
  const queryKey = buildSearchKey(query);
  return candidates.some((candidate) => buildSearchKey(candidate).includes(queryKey));
}

export function countCodePoints(text) {
  return [...text].length;
}

/** Parses an integer with optional currency sign and digit grouping; returns NaN otherwise. */
export function parseInteger(text) {
  const digits = foldWidth(text).replace(/^(?:₩|krw) ?| ?(?:₩|원|won|krw)$/gi, '');
  const isInteger = /^-?(?:\d+|\d{1,3}(?:[,. ]\d{3})+)$/.test(digits);
  return isInteger ? Number(digits.replace(/[,. ]/g, '')) : NaN;
}
