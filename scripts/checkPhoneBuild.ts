import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { checkAutolinking } from './checkAutolinking';
import { checkBundle } from './checkBundle';
import { checkCodegen } from './checkCodegen';

/** Kept after the run, so that the source maps of an oversized bundle can be inspected. */
const OUTPUT_DIRECTORY = path.resolve('node_modules/.cache/phone-build');

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

checkAutolinking();
checkCodegen(OUTPUT_DIRECTORY);
checkBundle('android', OUTPUT_DIRECTORY);
checkBundle('ios', OUTPUT_DIRECTORY);
