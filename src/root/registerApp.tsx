import {AppRegistry} from 'react-native';

import {name} from '../../app.json';
import {App} from '../App';
import type {Services} from '../services/ServicesContext';

export function registerApp(services: Services): void {
  AppRegistry.registerComponent(name, () => () => <App services={services} />);
}
