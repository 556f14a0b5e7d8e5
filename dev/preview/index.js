import './fastRefresh';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';
import { App } from '../../src/app/App';
import { FAKE_SERVER_PORT } from '../ports';
import { createBrowserServices } from './browserServices';

// `server` selects another fake, as browser tests do.
const searchParams = new URLSearchParams(location.search);
const serverUrl = searchParams.get('server') ?? `http://127.0.0.1:${FAKE_SERVER_PORT}`;
const services = createBrowserServices(serverUrl, searchParams);

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
