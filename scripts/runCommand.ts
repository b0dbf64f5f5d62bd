import { execFileSync } from 'node:child_process';

/** Returns the standard output. Throws if the exit status is not 0. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' });
}

export function runReactNativeCli(args: string[]): string {
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', ...args]);
}
