import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name} from './app.json';
import {serverUrl} from './config/server';
import {phoneServices} from './service/native/phoneServices';
import {video} from './service/native/video';

const services = {...phoneServices, serverUrl, video};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
