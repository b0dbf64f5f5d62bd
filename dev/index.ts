import 'react-native-get-random-values';

import { registerApp } from '../registerApp';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { consoleCrashReporter } from './fakes/consoleCrashReporter';
import { createFakeBilling } from './fakes/createFakeBilling';

registerApp(
  createNativeServices({ billing: createFakeBilling(), crashReporter: consoleCrashReporter }),
);
