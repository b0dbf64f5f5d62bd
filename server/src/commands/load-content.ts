import { exitWithError } from '../common/startup-error.ts';
import { ContentModule } from '../content/content.module.ts';
import { ContentService } from '../content/content.service.ts';
import { CONTENT_DIRECTORY, readContentDirectory } from '../content/read-content.ts';
import { runCommand } from './run-command.ts';

await runCommand(ContentModule, process.env, async context => {
  for (const source of await readContentDirectory(CONTENT_DIRECTORY)) {
    const changedItemCount = await context.get(ContentService).loadExam(source);
    console.log(`${source.exam.code}: ${source.items.length} items, ${changedItemCount} changed`);
  }
}).catch(exitWithError);
