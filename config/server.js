import {SERVER_URL} from '@env';

// metro.config.js refuses to build a release unless this is an https address.
export const serverUrl = SERVER_URL;
