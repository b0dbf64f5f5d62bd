import { execFile } from 'node:child_process';
import { cpSync, existsSync } from 'node:fs';
import { mkdtemp, readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';

/** What a deployment copies from `server/` besides `dist/`. */
const RELEASE_PATHS = ['package.json', 'package-lock.json', 'migrations', 'content'];

const lockFileSchema = z.object({
  packages: z.record(z.string(), z.object({ dev: z.boolean().optional() })),
});

export const runProgram = promisify(execFile);

/** Lists the installed packages that `npm ci --omit=dev` installs. */
async function listProductionPackagePaths(): Promise<string[]> {
  const { packages } = lockFileSchema.parse(
    JSON.parse(await readFile('package-lock.json', 'utf8')),
  );
  return Object.keys(packages).filter(path => !packages[path]?.dev && existsSync(path));
}

/** Builds the server in a new temporary directory, without the network. The caller removes it. */
export async function buildRelease(): Promise<string> {
  const releaseDirectory = await mkdtemp(join(tmpdir(), 'handa-release-'));
  const outputDirectory = join(releaseDirectory, 'dist');
  await runProgram('npm', ['run', 'build', '--', '--noCheck', '--outDir', outputDirectory]);
  for (const path of [...RELEASE_PATHS, ...(await listProductionPackagePaths())]) {
    cpSync(path, join(releaseDirectory, path), {
      recursive: true,
      // A nested package has its own entry in the lock file.
      filter: sourcePath => basename(sourcePath) !== 'node_modules',
    });
  }
  return releaseDirectory;
}
