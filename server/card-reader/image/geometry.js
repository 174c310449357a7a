/**
 * A rotated rectangle in photo pixels. Its local coordinates start at its center, with x in the
 * reading direction and y toward the next line of text.
 *
 * @typedef {object} Box
 * @property {number} x Center.
 * @property {number} y Center.
 * @property {number} width
 * @property {number} height
 * @property {number} angle Reading direction in radians, clockwise from the photo's x axis.
 * @property {number} [shear] Horizontal shift per unit of local y, caused by perspective.
 */

export function toPhotoPoint(box, localX, localY) {
  const [cosine, sine] = [Math.cos(box.angle), Math.sin(box.angle)];
  const shearedX = localX + (box.shear ?? 0) * localY;
  return {
    x: box.x + shearedX * cosine - localY * sine,
    y: box.y + shearedX * sine + localY * cosine,
  };
}

export function toLocalPoint(box, point) {
  const [cosine, sine] = [Math.cos(box.angle), Math.sin(box.angle)];
  const [deltaX, deltaY] = [point.x - box.x, point.y - box.y];
  const y = deltaY * cosine - deltaX * sine;
  return { x: deltaX * cosine + deltaY * sine - (box.shear ?? 0) * y, y };
}

export function translateBox(box, localX, localY) {
  return { ...box, ...toPhotoPoint(box, localX, localY) };
}

/** The part of `box`, or of its continuation, between two local x coordinates. */
export function sliceBox(box, left, right) {
  return { ...translateBox(box, (left + right) / 2, 0), width: right - left };
}

export function reverseBox(box) {
  return { ...box, angle: box.angle + Math.PI };
}

/** Where `box` lies relative to the left end of `referenceBox`, in widths of `referenceBox`. */
function getRelativePosition(referenceBox, box) {
  const start = toLocalPoint(referenceBox, toPhotoPoint(box, -box.width / 2, 0));
  const left = start.x / referenceBox.width + 0.5;
  return { left, right: left + box.width / referenceBox.width, y: start.y / referenceBox.width };
}

export function containsPoint(box, point) {
  const { x, y } = toLocalPoint(box, point);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

/** Whether two detections cover the same line in the same reading direction. */
export function isSameLine(first, second) {
  const isSimilar = (size) => Math.abs(Math.log(first[size] / second[size])) < 0.35;
  return (
    containsPoint(first, second) &&
    Math.cos(first.angle - second.angle) > 0 &&
    isSimilar('width') &&
    isSimilar('height')
  );
}

export function getBounds({ width, height }) {
  return { x: width / 2, y: height / 2, width, height, angle: 0 };
}

const MIN_PARALLEL_COSINE = 0.96;
const MIN_ORIENTED_ASPECT_RATIO = 2.5;

/**
 * The boxes that run parallel to `referenceBox`, turned to its reading direction and sorted from
 * top to bottom, each with its relative position.
 */
export function getParallelLines(referenceBox, boxes) {
  return boxes
    .flatMap((box) => {
      // The angle of a nearly square box is arbitrary.
      if (box.width < MIN_ORIENTED_ASPECT_RATIO * box.height) {
        return [{ ...box, angle: referenceBox.angle }];
      }
      const cosine = Math.cos(box.angle - referenceBox.angle);
      if (Math.abs(cosine) < MIN_PARALLEL_COSINE) return [];
      return [cosine < 0 ? reverseBox(box) : box];
    })
    .map((box) => ({ box, ...getRelativePosition(referenceBox, box) }))
    .sort((first, second) => first.y - second.y);
}
