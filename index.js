import 'react-native-get-random-values';

import { registerApp } from './registerApp';
import { createNativeServices } from './src/services/native/createNativeServices';

registerApp(createNativeServices());
