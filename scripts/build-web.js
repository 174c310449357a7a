import { runExpoExport } from './expo-export.js';

// The base path applies to the export only: Expo's dev server always serves from its root.
runExpoExport(['--platform web', '--output-dir dist/web'], { WEB_BASE_PATH: '/app' });
