// Defines crypto.getRandomValues, which Hermes lacks. It must load before uuid.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { getApiBaseUrl } from './src/config/apiBaseUrl';
import { createServices } from './src/createServices';
import { createNativeDevice } from './src/services/device/createNativeDevice';

const services = createServices({
  device: createNativeDevice(),
  apiBaseUrl: getApiBaseUrl(),
});

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
