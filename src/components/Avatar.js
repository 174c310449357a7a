import { Tile } from './Icon.js';
import { tones } from '../styles/index.js';
import { selectByHash } from '../utils/collections.js';

const AVATAR_TONES = [tones.accent, tones.info, tones.success, tones.warning, tones.violet];

function getInitials(name) {
  const words = name.split(' ').slice(0, 2);
  return words.map(([firstCharacter]) => firstCharacter.toUpperCase()).join('');
}

/** `name` is absent for a deleted user. */
export function Avatar({ name, size }) {
  if (!name) return <Tile isRound icon="person" tone={tones.neutral} size={size} />;
  return (
    <Tile isRound text={getInitials(name)} tone={selectByHash(AVATAR_TONES, name)} size={size} />
  );
}
