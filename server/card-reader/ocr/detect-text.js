import { findComponents, getMoments } from '../image/components.js';
import { extractInk } from '../image/contrast.js';
import { sliceBox, toLocalPoint, toPhotoPoint, translateBox } from '../image/geometry.js';
import { sampleBox } from '../image/sampling.js';

const INPUT_SIZE_MULTIPLE = 32;
const REFERENCE_WIDTH = 144;
const TEXT_THRESHOLD = 0.3;
const MIN_COMPONENT_AREA = 8;
// The detector marks a shrunken core of each line; this is PaddleOCR's ratio for restoring it.
const UNCLIP_RATIO = 1.6;
const CONTRAST_OPTIONS = { cellWidth: 24, cellHeight: 24, minContrastRatio: 0.55 };

/** The box, in detector pixels, along the principal axis of a component of the text mask. */
function fitBox(component, maskWidth) {
  const { x, y, varianceX, varianceY, covariance } = getMoments(component, maskWidth);
  const axis = { x, y, angle: Math.atan2(2 * covariance, varianceX - varianceY) / 2 };
  const getPixelCenter = (index) => ({
    x: (index % maskWidth) + 0.5,
    y: Math.floor(index / maskWidth) + 0.5,
  });
  const offsets = Float32Array.from(
    component,
    (index) => toLocalPoint(axis, getPixelCenter(index)).x,
  ).sort();

  const core = sliceBox(axis, offsets[0] - 0.5, offsets.at(-1) + 0.5);
  const coreHeight = component.length / core.width;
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

  const mask = new Uint8Array(
    probabilities.map((probability) => (probability >= TEXT_THRESHOLD ? 1 : 0)),
  );

  return findComponents(mask, width, MIN_COMPONENT_AREA)
    .map((component) => fitBox(component, width))
    .map((box) => ({
      ...toPhotoPoint(inputBox, (box.x - width / 2) / scale, (box.y - height / 2) / scale),
      width: box.width / scale,
      height: box.height / scale,
      angle: box.angle + region.angle,
    }));
}

/** Detects on an upright crop. `region` is in widths of `referenceBox`, from its center. */
export function detectTextNear(context, referenceBox, region) {
  const unit = referenceBox.width;
  const crop = {
    ...translateBox(referenceBox, region.x * unit, region.y * unit),
    width: region.width * unit,
    height: region.height * unit,
  };
  return detectText(context, crop, REFERENCE_WIDTH / unit);
}
