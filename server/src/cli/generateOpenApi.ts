import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../openapi.js';

const outputFile = new URL('../../openapi.json', import.meta.url);

await writeFile(outputFile, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
