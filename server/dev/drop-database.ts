import { exitWithError } from '../src/common/startup-error.ts';
import { DEV_DATABASE_URL, dropDatabase } from './prepare-database.ts';

await dropDatabase(process.env.DATABASE_URL ?? DEV_DATABASE_URL).catch(exitWithError);
