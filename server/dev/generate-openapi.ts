import { writeFile } from 'node:fs/promises';
import { OPENAPI_FILE_PATH, renderOpenApiDocument } from './openapi-document.ts';

await writeFile(OPENAPI_FILE_PATH, await renderOpenApiDocument());
