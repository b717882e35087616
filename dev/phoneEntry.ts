// Entry of debug builds: native services, with sandbox billing and platform sign-in.
import {NativeModules} from 'react-native';

import {registerApp} from '../src/root/registerApp';
import {createNativeServices} from '../src/services/native/createNativeServices';
import {FakeBilling} from './services/FakeBilling';
import {FakePlatformSignIn} from './services/FakePlatformSignIn';

const API_PORT = 8000;

// `npm run dev` serves the API and this bundle from the same computer.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const services = createNativeServices(`http://${metroUrl.hostname}:${API_PORT}`);

registerApp({
  ...services,
  billing: new FakeBilling(services.keyValueStore),
  platformSignIn: new FakePlatformSignIn(),
});
