import { TEXT_BOTTOM, TEXT_TOP, getColumnProfile } from '../ocr/line-strip.js';
import { clamp, getMedian } from '../statistics.js';

function measureGaps(strip, characters) {
  const profile = getColumnProfile(strip.ink, TEXT_TOP, TEXT_BOTTOM);
  const gaps = characters.slice(1).map(() => 0);
  let start = 0;
  let width = 0;
  profile.forEach((ink, x) => {
    const blankShare = clamp((0.55 - ink) / 0.25, 0, 1);
    width += blankShare;
    if (blankShare > 0) return;
    const index = characters.findLastIndex((character) => character.x <= (start + x) / 2);
    if (index in gaps) gaps[index] = Math.max(gaps[index], width);
    start = x + 1;
    width = 0;
  });
  return gaps;
}

/** The probability of a space after each character but the last. */
export function getSpaceProbabilities(strip, characters) {
  const gaps = measureGaps(strip, characters);
  const pitch = getMedian(characters.slice(1).map(({ x }, index) => x - characters[index].x));
  const usualGap = getMedian(gaps);
  return gaps.map((gap, index) => {
    const { spaceProbability } = characters[index + 1];
    const modelLogOdds = Math.log((spaceProbability + 3e-4) / (1.0003 - spaceProbability));
    const logOdds = 3.03 + (22.5 * Math.max(0, gap - usualGap)) / pitch + 2.34 * modelLogOdds;
    return 1 / (1 + Math.exp(-logOdds));
  });
}
