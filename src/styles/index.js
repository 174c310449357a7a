export { colors, gradients, shadows, tones } from './colors.js';
export { radii, sizes, spacing } from './metrics.js';
export { fonts, typography } from './typography.js';
