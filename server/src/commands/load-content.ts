import { exitWithError } from '../common/startup-error.ts';
import { ContentModule } from '../content/content.module.ts';
import { ContentService } from '../content/content.service.ts';
import { listExamDirectories, readExamDirectory } from '../content/read-content.ts';
import { runCommand } from './run-command.ts';

await runCommand(ContentModule, process.env, async context => {
  // Every file is validated before the first one is loaded.
  const sources = await Promise.all((await listExamDirectories()).map(readExamDirectory));
  for (const source of sources) {
    const changedItemCount = await context.get(ContentService).loadExam(source);
    console.log(`${source.exam.code}: ${source.items.length} items, ${changedItemCount} changed`);
  }
}).catch(exitWithError);
