import './configurePlatform';
import './simulateFontScale';

import { AppRegistry } from 'react-native';

import { name as appName } from '../../app.json';
import { registerApp } from '../../registerApp';
import { createPreviewServices } from './createPreviewServices';

registerApp(createPreviewServices());
AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
