import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';

export const SPECIMEN_CARD_PATH = 'dev/specimen-card.jpg';
const VIDEO_PATH = path.resolve('test-results/specimen-card.mjpeg');

export const FAKE_CAMERA_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
];

/** Chromium's fake camera plays a JPEG as a one-frame video, but only under this extension. */
export default async function createFakeCameraVideo() {
  await mkdir(path.dirname(VIDEO_PATH), { recursive: true });
  await copyFile(SPECIMEN_CARD_PATH, VIDEO_PATH);
}
