import { extractInk } from '../image/contrast.js';
import { sliceBox, toLocalPoint, toPhotoPoint } from '../image/geometry.js';
import { sampleBox } from '../image/sampling.js';
import { getMean, getSum } from '../statistics.js';

const INPUT_SIZE_MULTIPLE = 32;
const TEXT_THRESHOLD = 0.3;
const MIN_COMPONENT_AREA = 8;
// The detector marks a shrunken core of each line; this is PaddleOCR's ratio for restoring it.
const UNCLIP_RATIO = 1.6;
const CONTRAST_OPTIONS = { cellWidth: 12, cellHeight: 12, minContrastRatio: 0.3 };

/** The 4-connected components of the text probability map, each as a list of pixel indexes. */
function findComponents(probabilities, width) {
  const isVisited = new Uint8Array(probabilities.length);
  const components = [];
  const visitPixel = (component, index) => {
    if (isVisited[index] || !(probabilities[index] >= TEXT_THRESHOLD)) return;
    isVisited[index] = 1;
    component.push(index);
  };
  for (let start = 0; start < probabilities.length; start++) {
    if (isVisited[start] || probabilities[start] < TEXT_THRESHOLD) continue;
    const component = [];
    visitPixel(component, start);
    for (const index of component) {
      if (index % width > 0) visitPixel(component, index - 1);
      if (index % width < width - 1) visitPixel(component, index + 1);
      visitPixel(component, index - width);
      visitPixel(component, index + width);
    }
    if (component.length >= MIN_COMPONENT_AREA) components.push(component);
  }
  return components;
}

/** The box along the principal axis of `points`, each of which is a square of side `pixelSize`. */
function fitBox(points, pixelSize) {
  const x = getMean(points.map((point) => point.x));
  const y = getMean(points.map((point) => point.y));
  const covariance = getSum(points.map((point) => (point.x - x) * (point.y - y)));
  const varianceDifference = getSum(points.map((point) => (point.x - x) ** 2 - (point.y - y) ** 2));
  const axis = { x, y, angle: Math.atan2(2 * covariance, varianceDifference) / 2 };

  const offsets = new Float32Array(points.map((point) => toLocalPoint(axis, point).x)).sort();
  const core = sliceBox(axis, offsets[0] - pixelSize / 2, offsets.at(-1) + pixelSize / 2);
  const coreHeight = (points.length * pixelSize ** 2) / core.width;
  const margin = (UNCLIP_RATIO * core.width * coreHeight) / (core.width + coreHeight);
  return { ...core, width: core.width + margin, height: coreHeight + margin };
}

/** Finds the text lines in `region` at `scale` detector pixels per photo pixel. */
export async function detectText({ models, photo }, region, scale) {
  const [width, height] = [region.width, region.height].map(
    (side) => Math.max(1, Math.round((side * scale) / INPUT_SIZE_MULTIPLE)) * INPUT_SIZE_MULTIPLE,
  );
  const inputBox = { ...region, width: width / scale, height: height / scale };
  const ink = extractInk(sampleBox(photo, inputBox, width, height), CONTRAST_OPTIONS);
  const { data: probabilities } = await models.runDetector(ink);

  const getPixelCenter = (index) =>
    toPhotoPoint(
      inputBox,
      ((index % width) + 0.5 - width / 2) / scale,
      (Math.floor(index / width) + 0.5 - height / 2) / scale,
    );
  return findComponents(probabilities, width).map((component) =>
    fitBox(component.map(getPixelCenter), 1 / scale),
  );
}
