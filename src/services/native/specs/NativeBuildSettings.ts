import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** The address from android/app/build.gradle or ios/Config, fixed when the app is built. */
  getApiUrl(): string;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBuildSettings');
