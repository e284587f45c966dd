// The entry point of debug builds.
import 'react-native-get-random-values';
import { AppRegistry, NativeModules } from 'react-native';
import Config from 'react-native-config';
import { URL } from 'react-native-url-polyfill';
import { name } from '../app.json';
import { App } from '../src/App';
import { createNativeServices } from '../src/native/nativeServices';
import { createFakeBilling } from './fakeBilling';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the computer from which Metro served this bundle. */
function getDevServerUrl() {
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

const services = {
  ...createNativeServices(),
  apiBaseUrl: Config.DEV_API_URL || getDevServerUrl(),
  createBilling: createFakeBilling,
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
