import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runReactNativeCli } from './runCommand';

const MAX_BYTECODE_BYTES = 6_500_000;
const NON_PRODUCTION_PATH_PATTERN = /^(dev|e2e|server|test|engine[\\/](test|tools))[\\/]/;

function getHermesCompilerPath(): string {
  const directory = 'node_modules/hermes-compiler/hermesc';
  if (process.platform === 'darwin') {
    return `${directory}/osx-bin/hermesc`;
  }
  if (process.platform === 'win32') {
    return `${directory}/win64-bin/hermesc.exe`;
  }
  return `${directory}/linux64-bin/hermesc`;
}

/** Returns the bundled files' paths, relative to the project. */
function buildBundle(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sourceMap.sources.map(source => path.relative('.', source));
}

/** Compiles with the flags of a release build and returns the bytecode size in bytes. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  const flags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(getHermesCompilerPath(), [...flags, '-out', bytecodePath, bundlePath]);
  return statSync(bytecodePath).size;
}

export function checkBundle(platform: 'android' | 'ios', outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourcePaths = buildBundle(platform, bundlePath);
  assert(sourcePaths.includes('index.js'), `The ${platform} source map does not list index.js`);
  const forbiddenPaths = sourcePaths.filter(source => NON_PRODUCTION_PATH_PATTERN.test(source));
  assert(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );

  const bytecodeBytes = compileBundle(bundlePath);
  console.log(`${platform}: ${sourcePaths.length} modules, ${bytecodeBytes} bytes of bytecode`);
  assert(
    bytecodeBytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bytecode must be at most ${MAX_BYTECODE_BYTES} bytes, received ${bytecodeBytes}`,
  );
}
