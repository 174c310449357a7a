import { findComponents, getExtent, getMoments } from './components.js';
import { binarizeRaster } from './contrast.js';

const MIN_GLYPH_AREA = 8;
const MAX_GLYPH_AREA = 4000;
const MIN_GLYPH_SIZE = 5;
const MAX_GLYPH_COUNT = 2500;
// In glyph heights.
const MAX_GAP = 1.4;
const MAX_OFFSET = 0.33;
const MAX_HEIGHT_DIFFERENCE = 0.28;

function findGlyphs(raster, thresholdPosition) {
  return findComponents(binarizeRaster(raster, thresholdPosition), raster.width, MIN_GLYPH_AREA)
    .filter((component) => component.length <= MAX_GLYPH_AREA)
    .map((component) => getMoments(component, raster.width))
    .filter((glyph) => Math.max(getExtent(glyph, 1, 0), getExtent(glyph, 0, 1)) >= MIN_GLYPH_SIZE);
}

function findNearestGlyph(glyph, glyphs) {
  let nearest = null;
  let shortestDistance = Infinity;
  for (const other of glyphs) {
    const distance = (other.x - glyph.x) ** 2 + (other.y - glyph.y) ** 2;
    if (distance === 0 || distance >= shortestDistance) continue;
    nearest = other;
    shortestDistance = distance;
  }
  return nearest;
}

/** The unit vector from the first glyph of a chain to the last, and the glyphs' mean height. */
function getAxis(chain) {
  const deltaX = chain.at(-1).x - chain[0].x;
  const deltaY = chain.at(-1).y - chain[0].y;
  const x = deltaX / Math.hypot(deltaX, deltaY);
  const y = deltaY / Math.hypot(deltaX, deltaY);
  return {
    x,
    y,
    height: chain.reduce((sum, glyph) => sum + getExtent(glyph, -y, x), 0) / chain.length,
  };
}

function findNextGlyph(chain, glyphs) {
  const axis = getAxis(chain);
  const last = chain.at(-1);
  let next = null;
  let shortestDistance = getExtent(last, axis.x, axis.y) / 2 + MAX_GAP * axis.height;
  for (const glyph of glyphs) {
    const offset = (glyph.y - last.y) * axis.x - (glyph.x - last.x) * axis.y;
    const advance = (glyph.x - last.x) * axis.x + (glyph.y - last.y) * axis.y;
    if (Math.abs(offset) > MAX_OFFSET * axis.height || advance < 1) continue;
    const distance = advance - getExtent(glyph, axis.x, axis.y) / 2;
    const heightDifference = Math.abs(getExtent(glyph, -axis.y, axis.x) / axis.height - 1);
    if (distance >= shortestDistance || heightDifference > MAX_HEIGHT_DIFFERENCE) continue;
    next = glyph;
    shortestDistance = distance;
  }
  return next;
}

function extendChain(chain, glyphs) {
  const next = findNextGlyph(chain, glyphs);
  return next ? extendChain([...chain, next], glyphs) : chain;
}

function describeChain(chain) {
  const axis = getAxis(chain);
  const { x, y } = chain[0];
  const spans = chain.map((glyph) => {
    const center = (glyph.x - x) * axis.x + (glyph.y - y) * axis.y;
    const halfWidth = getExtent(glyph, axis.x, axis.y) / 2;
    return { left: center - halfWidth, right: center + halfWidth };
  });
  return { x, y, angle: Math.atan2(axis.y, axis.x), height: axis.height, spans };
}

/**
 * Finds straight rows of dark marks of equal height, at any angle. `spans` are the marks' extents
 * along the row, measured from (`x`, `y`).
 */
export function findGlyphChains(raster, { minLength, thresholdPosition }) {
  // Chaining takes quadratic time, and a textured background has any number of marks.
  const glyphs = findGlyphs(raster, thresholdPosition);
  if (glyphs.length < minLength || glyphs.length > MAX_GLYPH_COUNT) return [];

  const seeds = new Set(glyphs);
  const chains = [];
  for (const seed of seeds) {
    const neighbor = findNearestGlyph(seed, glyphs);
    if (!neighbor) continue;
    const halfChain = extendChain([seed, neighbor], glyphs);
    const chain = extendChain(halfChain.reverse(), glyphs);
    if (chain.length < minLength) continue;
    chain.forEach((glyph) => seeds.delete(glyph));
    chains.push(describeChain(chain));
  }
  return chains;
}
