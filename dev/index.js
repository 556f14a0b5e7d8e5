import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/app/App';
import { createNativeServices } from '../src/native/createNativeServices';
import { FAKE_SERVER_PORT } from './ports';
import { createFakeOAuthClient } from './services/oauthClient';
import { getFakeServiceUrls } from './services/serviceUrls';

// The iOS simulator shares the computer's loopback interface. Android gets it from `adb reverse`.
const serverUrl = `http://127.0.0.1:${FAKE_SERVER_PORT}`;

const services = {
  // Separate storage keeps test logins from the real service, and real tokens from the fake.
  ...createNativeServices({ storageName: 'pipit-dev' }),
  serviceUrls: getFakeServiceUrls(serverUrl),
  oauthClient: createFakeOAuthClient(serverUrl),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
