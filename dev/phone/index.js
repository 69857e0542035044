// The entry of debug builds: the phone's real services, with the fake video
// and the server that `npm run dev` starts.
import 'react-native-get-random-values';
import {DEV_SERVER_URL} from '@env';
import {AppRegistry, DevSettings, Platform} from 'react-native';
import App from '../../App';
import {name} from '../../app.json';
import {phoneServices} from '../../service/native/phoneServices';
import {createFakeVideo} from '../standins/video';

// Android's emulator knows the computer that it runs on by this address.
const computer = Platform.select({android: '10.0.2.2', ios: '127.0.0.1'});
const serverUrl = DEV_SERVER_URL || `http://${computer}:4600`;

const video = createFakeVideo();
DevSettings.addMenuItem('Interrupt the video', () => video.interrupt());
DevSettings.addMenuItem('Mend the video', () => video.mend());

const services = {...phoneServices, serverUrl, video};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
