import { readFile } from 'node:fs/promises';

import { geoArea, geoContains, geoMercator, geoPath } from 'd3-geo';

import { AREAS, findNearestAreas, SEOUL_NAMES } from '../../../domain/areas.js';

async function readGeoJson(name) {
  return JSON.parse(await readFile(new URL(`./data/${name}.geojson`, import.meta.url), 'utf8'));
}

const { features: PROVINCES } = await readGeoJson('provinces');
const HAN_RIVER = await readGeoJson('han-river');

// Pixels, with the pin at the origin. Shapes are drawn past the frame, for wider screens.
const FRAME = { left: -179, top: -75, right: 179, bottom: 75 };
const DRAWN_EXTENT = [
  [-480, -240],
  [480, 240],
];
const PIN_BOX = { left: -14, top: -36, right: 14, bottom: 4 };
const CREDIT_BOX = { left: 35, top: 60, right: FRAME.right, bottom: FRAME.bottom };
const LABEL_HEIGHT = 16;
const LABEL_PADDING = 5;
const PINNED_LABEL_Y = 17;

const EARTH_RADIUS_KM = 6371;
const SEOUL_PIXELS_PER_KM = 12;
const MIN_PIXELS_PER_KM = 1;
const COAST_PIXELS_PER_KM = 2;
const PROVINCE_SIZE_PX = 90;

const SEOUL = { names: SEOUL_NAMES, lat: 37.55, lng: 126.99 };

function isSeoul(province) {
  return province?.properties.name === 'Seoul';
}

function getPixelsPerKm(province) {
  if (!province) return COAST_PIXELS_PER_KM;
  if (isSeoul(province)) return SEOUL_PIXELS_PER_KM;
  const sizeKm = Math.sqrt(geoArea(province)) * EARTH_RADIUS_KM;
  return Math.max(PROVINCE_SIZE_PX / sizeKm, MIN_PIXELS_PER_KM);
}

function createProjection({ lat, lng }, pixelsPerKm) {
  return geoMercator()
    .center([lng, lat])
    .translate([0, 0])
    .scale(pixelsPerKm * EARTH_RADIUS_KM * Math.cos((lat * Math.PI) / 180))
    .clipExtent(DRAWN_EXTENT);
}

function getLabelBox({ text, x, y }) {
  const characterWidth = /^[\w -]+$/.test(text) ? 6 : 11;
  const halfWidth = (text.length * characterWidth) / 2 + LABEL_PADDING;
  const halfHeight = LABEL_HEIGHT / 2;
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

function areOverlapping(a, b) {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

function isInsideFrame({ left, top, right, bottom }) {
  return left >= FRAME.left && top >= FRAME.top && right <= FRAME.right && bottom <= FRAME.bottom;
}

/** Places names in the order given, and leaves out any that would be cut off or overlap. */
function placeLabels(areas, projection, language) {
  const occupiedBoxes = [PIN_BOX, CREDIT_BOX];
  return areas.flatMap((area) => {
    const [x, y] = projection([area.lng, area.lat]).map(Math.round);
    const isPinned = x === 0 && y === 0;
    const label = { text: area.names[language], x, y: isPinned ? PINNED_LABEL_Y : y, isPinned };

    const box = getLabelBox(label);
    if (!isInsideFrame(box) || occupiedBoxes.some((other) => areOverlapping(box, other))) return [];
    occupiedBoxes.push(box);
    return [label];
  });
}

/** Lays out the SVG map around a position: province shapes, and the names of nearby areas. */
export function buildOutlineMap(position, language) {
  // Some provinces' outlines also cover the cities inside them, so the smallest match wins.
  const [province] = PROVINCES.filter((feature) =>
    geoContains(feature, [position.lng, position.lat]),
  ).sort((a, b) => geoArea(a) - geoArea(b));
  const projection = createProjection(position, getPixelsPerKm(province));
  const drawPath = geoPath(projection).digits(1);

  const nearestAreas = findNearestAreas(position, AREAS.length);
  const areas = isSeoul(province)
    ? nearestAreas
    : [...nearestAreas.filter((area) => !area.isInSeoul), SEOUL];

  return {
    viewBox: [FRAME.left, FRAME.top, FRAME.right - FRAME.left, FRAME.bottom - FRAME.top].join(' '),
    landPaths: PROVINCES.map((feature) => drawPath(feature)).filter(Boolean),
    provincePath: province ? drawPath(province) : null,
    riverPath: isSeoul(province) ? drawPath(HAN_RIVER) : null,
    labels: placeLabels(areas, projection, language),
  };
}
