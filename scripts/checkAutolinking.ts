import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';

import { dependencies } from '../package.json';
import { runReactNativeCli } from './runCommand';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: { android: unknown; ios: unknown } }>;
}

function isNativeLibrary(packageName: string): boolean {
  if (packageName === 'react-native') {
    return false;
  }
  return readdirSync(`node_modules/${packageName}`).some(name => name.endsWith('.podspec'));
}

export function checkAutolinking(): void {
  const config: AutolinkingConfig = JSON.parse(runReactNativeCli(['config']));
  const nativePackageNames = Object.keys(dependencies).filter(isNativeLibrary);
  for (const packageName of nativePackageNames) {
    const platforms = config.dependencies[packageName]?.platforms;
    assert(platforms?.android, `${packageName} is not autolinked on Android`);
    assert(platforms.ios, `${packageName} is not autolinked on iOS`);
  }
  console.log(`autolinking: ${nativePackageNames.length} packages on both platforms`);
}
