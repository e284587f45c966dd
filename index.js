import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { name } from './app.json';
import { App } from './src/App';
import { createServerBilling } from './src/billing/serverBilling';
import { createNativeServices } from './src/native/nativeServices';

const services = {
  ...createNativeServices(),
  apiBaseUrl: Config.API_URL,
  createBilling: createServerBilling,
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
