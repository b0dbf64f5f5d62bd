import { exitWithError, StartupError } from '../src/common/startup-error.ts';
import { ContentService } from '../src/content/content.service.ts';
import { listExamDirectories, readExamDirectory } from '../src/content/read-content.ts';
import { createApp } from '../src/create-app.ts';
import { devClock } from './dev-clock.ts';
import { createDevDependencies, DEV_SIGN_IN_CODE } from './dev-dependencies.ts';
import { DevModule } from './dev.module.ts';
import { prepareDatabase } from './prepare-database.ts';
import { TEST_LOGINS, TestLoginsService } from './seed/test-logins.service.ts';

const LOOPBACK_HOST = '127.0.0.1';
const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;

/** Skips an exam with an invalid file, so that editing content does not stop the dev server. */
async function loadContent(contentService: ContentService): Promise<void> {
  for (const directory of await listExamDirectories()) {
    try {
      await contentService.loadExam(await readExamDirectory(directory));
    } catch (error) {
      if (!(error instanceof StartupError)) throw error;
      console.error(`Skipped ${directory}. ${error.message}`);
    }
  }
}

async function startDevServer(): Promise<void> {
  const dependencies = createDevDependencies(process.env, devClock);
  const { DATABASE_URL, PORT } = dependencies.config;
  console.log('Preparing the database. The first start also seeds the test logins.');
  await prepareDatabase(DATABASE_URL);

  const app = await createApp(dependencies, { additionalModules: [DevModule] });
  app.enableCors({
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await loadContent(app.get(ContentService));
  await app.get(TestLoginsService).seedOnce();
  await app.listen(PORT, LOOPBACK_HOST);

  console.log(`Handa API:    ${await app.getUrl()}`);
  console.log(`Test logins:  ${Object.values(TEST_LOGINS).join(', ')}`);
  console.log(`Sign-in code: ${DEV_SIGN_IN_CODE} (for any address)`);
}

await startDevServer().catch(exitWithError);
