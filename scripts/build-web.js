import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { runExpoExport } from './expo-export.js';

const OUTPUT_DIRECTORY = 'dist/web';

// The base path applies to the export only: Expo's dev server always serves from its root.
runExpoExport(['--platform web', `--output-dir ${OUTPUT_DIRECTORY}`], { WEB_BASE_PATH: '/app' });

// The server sends these as they are, instead of compressing megabytes for every visitor.
for (const fileName of readdirSync(OUTPUT_DIRECTORY, { recursive: true })) {
  if (!/\.(?:js|ttf)$/.test(fileName)) continue;
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  writeFileSync(`${filePath}.gz`, gzipSync(readFileSync(filePath)));
}
