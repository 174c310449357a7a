export function clamp(value, minimum, maximum) {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

export function interpolate(start, end, fraction) {
  return start + (end - start) * fraction;
}

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values) {
  return getSum(values) / values.length;
}

/** The value at `fraction` (0 to 1) of the sorted values; between two, the lower one. */
export function getQuantile(values, fraction) {
  return new Float64Array(values).sort()[Math.floor((values.length - 1) * fraction)];
}

export function getMedian(values) {
  return getQuantile(values, 0.5);
}

/** The first item with the highest score, or undefined if `items` is empty. */
export function findMaximum(items, getScore) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}
