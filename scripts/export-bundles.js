import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoExport } from './expo-export.js';

const OUTPUT_DIRECTORY = 'dist/bundles';
const PLATFORMS = ['ios', 'android', 'web'];
const FORBIDDEN_SOURCE = /^\/(?:dev|test|bench|server)\//;

function listBundledSources(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

function checkBundle(platform) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/App.js'))
    throw new Error(`The ${platform} source maps do not list /App.js`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`);
}

if (!process.env.EXPO_PUBLIC_API_URL) {
  console.error('EXPO_PUBLIC_API_URL is not set: set it to the address of the Dochak server.');
  process.exit(1);
}

const options = ['--platform all', '--source-maps', `--output-dir ${OUTPUT_DIRECTORY}`];
// The Hermes compiler has no binary for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
runExpoExport(options);
PLATFORMS.forEach(checkBundle);
