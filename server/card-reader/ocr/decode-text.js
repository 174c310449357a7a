/**
 * @typedef {object} Character
 * @property {string} symbol
 * @property {number} probability
 * @property {number} x Position in the line strip.
 * @property {number} spaceProbability Of a space between the previous character and this one.
 */

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const BRACKETS = { '(': '(（[【', ')': ')）]】' };
const HYPHEN = { '-': '-—一－~' };
const APOSTROPHE = { "'": "'’" };
const MIN_PROBABILITY = 0.1;

const mapToSelf = (symbols) => Object.fromEntries([...symbols].map((symbol) => [symbol, symbol]));
const DIGITS = mapToSelf('0123456789');
const CASELESS_LETTERS = Object.fromEntries(
  LETTERS.map((letter) => [letter, letter + letter.toLowerCase()]),
);

/** The classes of the recognizer that the alphabets use. The first is the CTC blank. */
export const MODEL_CLASSES = [
  '',
  ' ',
  ...Object.values({ ...CASELESS_LETTERS, ...DIGITS, ...BRACKETS, ...HYPHEN, ...APOSTROPHE }).join(
    '',
  ),
];
const BLANK_INDEX = MODEL_CLASSES.indexOf('');
const SPACE_INDEX = MODEL_CLASSES.indexOf(' ');

/** An alphabet maps each output symbol to the model classes whose probabilities count for it. */
function createAlphabet(classesBySymbol) {
  return new Map(
    Object.entries(classesBySymbol).map(([symbol, classes]) => [
      symbol,
      [...classes].map((modelClass) => MODEL_CLASSES.indexOf(modelClass)),
    ]),
  );
}

export const NUMBER_ALPHABET = createAlphabet({ ...DIGITS, ...HYPHEN, 0: '0Oo', 1: '1Il' });
export const NAME_ALPHABET = createAlphabet({
  ...CASELESS_LETTERS,
  ...BRACKETS,
  ...HYPHEN,
  ...APOSTROPHE,
  I: 'Ii1l',
  L: 'L',
  O: 'Oo0',
});
export const MIXED_ALPHABET = createAlphabet({
  ...mapToSelf(Object.values(CASELESS_LETTERS).join('')),
  ...DIGITS,
  ...BRACKETS,
  ...HYPHEN,
});

export function getSymbolProbability(step, alphabet, symbol) {
  let probability = 0;
  for (const classIndex of alphabet.get(symbol)) probability += step.probabilities[classIndex];
  return probability;
}

function findBestSymbol(step, alphabet) {
  const blankProbability = step.probabilities[BLANK_INDEX] + step.probabilities[SPACE_INDEX];
  let best = { symbol: '', probability: Math.max(blankProbability, MIN_PROBABILITY) };
  for (const symbol of alphabet.keys()) {
    const probability = getSymbolProbability(step, alphabet, symbol);
    if (probability > best.probability) best = { symbol, probability };
  }
  return best;
}

/**
 * Greedy CTC decoding. Probabilities are not renormalized to the alphabet, so that text in another
 * script stays improbable.
 *
 * @returns {Character[]}
 */
export function decodeCharacters(steps, alphabet) {
  const characters = [];
  let previousSymbol = '';
  let spaceProbability = 0;
  for (const step of steps) {
    const { symbol, probability } = findBestSymbol(step, alphabet);
    if (symbol === '') {
      spaceProbability = Math.max(spaceProbability, step.probabilities[SPACE_INDEX]);
    } else if (symbol === previousSymbol) {
      const character = characters.at(-1);
      character.probability = Math.max(character.probability, probability);
      character.x = (character.x + step.x) / 2;
    } else {
      characters.push({ symbol, probability, x: step.x, spaceProbability });
      spaceProbability = 0;
    }
    previousSymbol = symbol;
  }
  return characters;
}

export function joinSymbols(characters) {
  return characters.map(({ symbol }) => symbol).join('');
}

export function decodeText(steps, alphabet) {
  return joinSymbols(decodeCharacters(steps, alphabet));
}

export function getLowestProbability(characters) {
  return Math.min(...characters.map(({ probability }) => probability));
}
