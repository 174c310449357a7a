import { findMaximum, getSum } from '../statistics.js';
import { CONFIRMATION_VIEWS, recognizeText } from './recognize-text.js';

/** Below this, no field is filled. */
export const MIN_CONFIDENCE = 0.75;
const CONCLUSIVE_CONFIDENCE = 0.93;
// The model drops letters far more often than it invents them.
const LONGER_TEXT_WEIGHT = 2.5;

/**
 * Combines readings of one line. Agreement raises the confidence of the best-supported text, and
 * each confident reading of another text lowers it.
 */
export function combineReadings(readings) {
  const getLength = ({ text }) => text?.replace(/[ -]/g, '').length ?? 0;
  const shortestLength = Math.min(...readings.map(getLength));
  const getWeight = (reading) =>
    reading.confidence ** 3 * (getLength(reading) > shortestLength ? LONGER_TEXT_WEIGHT : 1);
  const getSupport = (subset) => getSum(subset.map(getWeight));
  const getAgreeing = ({ text }) => readings.filter((reading) => reading.text === text);
  const winner = findMaximum(readings, (reading) => getSupport(getAgreeing(reading)));
  const agreeing = getAgreeing(winner);
  const [best, second = 0] = agreeing.map(({ confidence }) => confidence).sort((a, b) => b - a);
  if (best === 0) return winner;

  // Readings of the same pixels are correlated, so a second one removes at most half of the doubt.
  const jointConfidence = 1 - (1 - best) * (1 - second / 2);
  const dissent = getSupport(readings) / getSupport(agreeing) - 1;
  return { ...winner, confidence: jointConfidence / (1 + dissent ** 2) };
}

/** Reads `strip` again in other views until the combined reading is conclusive. */
export async function confirmReading(models, strip, firstReading, parseSteps) {
  const readings = [firstReading];
  for (const view of CONFIRMATION_VIEWS) {
    const { confidence } = combineReadings(readings);
    const isIllegible = confidence === 0 && readings.length > 1;
    if (confidence >= CONCLUSIVE_CONFIDENCE || isIllegible) break;
    readings.push(parseSteps(await recognizeText(models, strip, view)));
  }
  return combineReadings(readings);
}
