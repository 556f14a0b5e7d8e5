import { AppRegistry } from 'react-native';
import { entraClientId, name as appName } from './app.json';
import { App } from './src/app/App';
import { createNativeServices } from './src/native/createNativeServices';

const services = createNativeServices({ storageName: 'pipit', entraClientId });

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
