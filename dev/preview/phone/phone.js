// The browser's entry: the real app, handed a device that `?device=` describes in JSON.
import './darkMode';
import './idleTime';
import {AppRegistry} from 'react-native';
import App from '../../../App';
import {createDevice} from './device';
import './phone.css';

const {services, controls} = createDevice({
  name: 'phone',
  language: navigator.language.startsWith('ar') ? 'ar' : 'en',
  ...JSON.parse(new URLSearchParams(location.search).get('device')),
});
window.device = controls;

AppRegistry.registerComponent('Dallal', () => App);
AppRegistry.runApplication('Dallal', {
  rootTag: document.getElementById('app'),
  initialProps: {services},
});
