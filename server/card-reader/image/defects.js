import { getQuantile } from '../statistics.js';
import { containsPoint, getBounds, toPhotoPoint } from './geometry.js';
import { sampleBox } from './sampling.js';

const THUMBNAIL_SIZE = 320;
const MIN_EDGE_CONTRAST = 12;
const MIN_SHARPNESS = 0.45;

/** Whether the photo ends within `margin` line heights of either end of a line of text. */
export function isNearPhotoEdge(photo, textBox, margin) {
  const reach = textBox.width / 2 + margin * textBox.height;
  return [-reach, reach].some((x) =>
    [-0.4, 0.4].some(
      (y) => !containsPoint(getBounds(photo), toPhotoPoint(textBox, x, y * textBox.height)),
    ),
  );
}

/** Whether even the strongest edges of the photo are spread over several thumbnail pixels. */
export function isBlurred(photo, minSharpness = MIN_SHARPNESS) {
  const { pixels } = sampleBox(photo, getBounds(photo), THUMBNAIL_SIZE, THUMBNAIL_SIZE);
  const getStrongStep = (distance) => {
    const rowMaxima = new Float32Array(THUMBNAIL_SIZE);
    for (let y = 0; y < THUMBNAIL_SIZE; y++) {
      for (let index = y * THUMBNAIL_SIZE + distance; index < (y + 1) * THUMBNAIL_SIZE; index++) {
        rowMaxima[y] = Math.max(rowMaxima[y], Math.abs(pixels[index] - pixels[index - distance]));
      }
    }
    return getQuantile(rowMaxima, 0.9);
  };
  const edgeContrast = getStrongStep(4);
  return edgeContrast > MIN_EDGE_CONTRAST && getStrongStep(1) < minSharpness * edgeContrast;
}
