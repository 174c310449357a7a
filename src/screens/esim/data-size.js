import { MB_PER_GB } from '../../../domain/esim.js';

/** Rounds down, so that the app never shows more data than is left. */
export function formatDataSize(sizeMb, { formatNumber, formatGigabytes }) {
  if (sizeMb < MB_PER_GB) return `${formatNumber(Math.floor(sizeMb))} MB`;
  return formatGigabytes(Math.floor((sizeMb * 10) / MB_PER_GB) / 10);
}
