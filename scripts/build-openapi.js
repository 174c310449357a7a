import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { format, resolveConfig } from 'prettier';

import { buildOpenApiDocument } from '../server/openapi.js';

const filepath = fileURLToPath(new URL('../docs/openapi.json', import.meta.url));
const json = JSON.stringify(await buildOpenApiDocument());
await writeFile(filepath, await format(json, { ...(await resolveConfig(filepath)), filepath }));
