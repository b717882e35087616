import {apiBaseUrl} from './app.json';
import {requireHttpsUrl} from './src/config/requireHttpsUrl';
import {registerApp} from './src/root/registerApp';
import {createNativeServices} from './src/services/native/createNativeServices';

registerApp(createNativeServices(requireHttpsUrl(apiBaseUrl)));
