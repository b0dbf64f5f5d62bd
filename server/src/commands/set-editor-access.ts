import { emailSchema } from '../auth/auth.schemas.ts';
import { exitWithError, StartupError } from '../common/startup-error.ts';
import { EditorAccessModule } from '../editor/access/editor-access.module.ts';
import { EditorAccessRepository } from '../editor/access/editor-access.repository.ts';
import { runCommand } from './run-command.ts';

const USAGE = 'Usage: npm run editor:access -- <grant|revoke> <email>';

async function setEditorAccess([action, address, ...extraArguments]: string[]): Promise<void> {
  const email = emailSchema.safeParse(address).data;
  const isKnownAction = action === 'grant' || action === 'revoke';
  if (!isKnownAction || !email || extraArguments.length > 0) throw new StartupError(USAGE);

  const isEditor = action === 'grant';
  const hasAccount = await runCommand(EditorAccessModule, process.env, context =>
    context.get(EditorAccessRepository).saveEditorFlag(email, isEditor),
  );
  if (!hasAccount)
    throw new StartupError(
      `No account has the address ${email}. Its owner must sign in once first.`,
    );
  console.log(`${email} is ${isEditor ? 'now' : 'no longer'} an editor.`);
}

await setEditorAccess(process.argv.slice(2)).catch(exitWithError);
