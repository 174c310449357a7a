/** Builds a LIKE pattern that finds `text` literally, anywhere in a value. */
export function buildContainsPattern(text) {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
