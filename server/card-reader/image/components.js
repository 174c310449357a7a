/** The 4-connected components of `mask`, each as a list of pixel indexes. Clears the mask. */
export function findComponents(mask, width, minArea) {
  const components = [];
  const visitPixel = (component, index) => {
    if (mask[index] === 0) return;
    mask[index] = 0;
    component.push(index);
  };
  for (let start = mask.indexOf(1); start >= 0; start = mask.indexOf(1, start)) {
    const component = [];
    visitPixel(component, start);
    for (const index of component) {
      const x = index % width;
      if (x > 0) visitPixel(component, index - 1);
      if (x < width - 1) visitPixel(component, index + 1);
      if (index >= width) visitPixel(component, index - width);
      if (index + width < mask.length) visitPixel(component, index + width);
    }
    if (component.length >= minArea) components.push(component);
  }
  return components;
}

/** The centroid of a component and its second moments about the centroid. */
export function getMoments(component, width) {
  const sums = { x: 0, y: 0, xx: 0, yy: 0, xy: 0 };
  for (let position = 0; position < component.length; position++) {
    const x = (component[position] % width) + 0.5;
    const y = Math.floor(component[position] / width) + 0.5;
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.yy += y * y;
    sums.xy += x * y;
  }
  const area = component.length;
  const x = sums.x / area;
  const y = sums.y / area;
  return {
    x,
    y,
    varianceX: sums.xx / area - x * x,
    varianceY: sums.yy / area - y * y,
    covariance: sums.xy / area - x * y,
  };
}

/** The length, along a unit vector, of a solid rectangle with these moments. */
export function getExtent({ varianceX, varianceY, covariance }, directionX, directionY) {
  const variance =
    varianceX * directionX ** 2 +
    varianceY * directionY ** 2 +
    2 * covariance * directionX * directionY;
  return Math.sqrt(12 * variance + 1);
}
