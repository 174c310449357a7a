export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Selects an item deterministically, so that one name always gets the same colour. */
export function selectByHash(items, key) {
  const hash = [...key].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return items[hash % items.length];
}
