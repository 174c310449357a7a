import { PHRASES } from '../sample/phrases.js';

const PHRASE_BY_TEXT = new Map(
  PHRASES.flatMap((phrase) => Object.values(phrase).map((text) => [text, phrase])),
);

export function createTranslator({ faults }) {
  return {
    async translate(text, from, to) {
      if (faults.has('failTranslation')) throw new Error('Fault failTranslation is enabled');
      return PHRASE_BY_TEXT.get(text)?.[to] ?? `[stand-in ${from}→${to}] ${text}`;
    },
  };
}
