import './src/services/native/install-text-decoder';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/services/native/native-services';
import { deleteExpiredOutputFiles } from './src/services/native/output-files';

const services = createNativeServices();

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(appName, () => Root);

// A failure affects only cached files, and the next launch tries again.
deleteExpiredOutputFiles().catch((error) => console.warn('deleteExpiredOutputFiles failed', error));
