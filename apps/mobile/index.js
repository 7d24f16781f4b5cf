import { registerApp } from './registerApp';
import { readFirebaseSettings } from './src/config/firebase';

registerApp({ firebase: readFirebaseSettings() });
