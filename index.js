// This import must stay first: it configures Expo's modules before any of them loads.
import './src/config/environment';

import {AppRegistry} from 'react-native';

import {name as appName} from './app.json';
import {App} from './src/App';
import {createDeviceServices} from './src/services/device/createDeviceServices';

const services = createDeviceServices();

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
