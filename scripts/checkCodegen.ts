import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { codegenConfig } from '../package.json';
import { runCommand } from './runCommand';

const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

/** Finds `fileName` under `directory` and returns its text with whitespace collapsed. */
function readSource(directory: string, fileName: string): string {
  const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const relativePath = relativePaths.find(candidate => path.basename(candidate) === fileName);
  assert(relativePath, `${directory} has no file named ${fileName}`);
  return readFileSync(path.join(directory, relativePath), 'utf8').replace(/\s+/g, ' ');
}

function assertDeclarations(directory: string, fileName: string, declarations: string[]): void {
  assert(declarations.length > 0, `Codegen produced no methods for ${fileName}`);
  const source = readSource(directory, fileName);
  for (const declaration of declarations) {
    assert(source.includes(declaration), `${fileName} does not contain "${declaration}"`);
  }
}

function listKotlinDeclarations(codegenDirectory: string, moduleName: string): string[] {
  const spec = readSource(codegenDirectory, `${moduleName}Spec.java`);
  const abstractMethods = spec.matchAll(/public abstract \w+ (\w+)\(/g);
  return Array.from(abstractMethods, ([, methodName]) => `override fun ${methodName}(`);
}

function listObjectiveCDeclarations(codegenDirectory: string, moduleName: string): string[] {
  const header = readSource(path.join(codegenDirectory, 'build'), `${codegenConfig.name}.h`);
  const protocol = header.match(new RegExp(`@protocol ${moduleName}Spec .*?@end`))?.[0];
  return protocol?.match(/- \([^;]+/g) ?? [];
}

/** Checks that both native classes of each TurboModule declare every method of its spec. */
export function checkCodegen(outputDirectory: string): void {
  runCommand(process.execPath, [
    CODEGEN_SCRIPT,
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  for (const [moduleName, className] of Object.entries(codegenConfig.ios.modulesProvider)) {
    const kotlinDeclarations = listKotlinDeclarations(outputDirectory, moduleName);
    assertDeclarations('android/app/src', `${className}.kt`, kotlinDeclarations);
    const objectiveCDeclarations = listObjectiveCDeclarations(outputDirectory, moduleName);
    assertDeclarations('ios/Handa', `${className}.mm`, objectiveCDeclarations);
    console.log(`codegen: ${className} matches ${moduleName} on both platforms`);
  }
}
