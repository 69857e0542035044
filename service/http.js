import axios from 'axios';
import {endsSession, refusal} from './refusals';

const TIMEOUT_MS = 15000;

/** The one HTTP client. It resolves to the body and rejects with a refusal. */
export const createHttp = ({serverUrl, getToken, onRefused}) => {
  const http = axios.create({baseURL: serverUrl, timeout: TIMEOUT_MS});
  const bearer = () => (getToken() ? `Bearer ${getToken()}` : undefined);

  // Synchronous, so that a call belongs to the session in which it was made.
  http.interceptors.request.use(
    config => {
      config.headers.Authorization ??= bearer();
      return config;
    },
    null,
    {synchronous: true},
  );

  http.interceptors.response.use(
    response => response.data,
    ({config, response}) => {
      // A proxy's error page is no more of an answer than silence.
      const answer = response?.data?.code ? response.data : refusal('network');
      const sentAs = config?.headers.Authorization;
      if (endsSession(answer) && sentAs && sentAs === bearer()) {
        onRefused(answer);
      }
      return Promise.reject(answer);
    },
  );

  return http;
};
