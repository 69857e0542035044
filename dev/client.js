import {io} from 'socket.io-client';

/** Plain HTTP and a stock socket, as any outside program would use the server. */
export const createClient = (serverUrl, token) => {
  /** Gives `{status, body, headers}`, whatever the status. */
  const request = async (method, path, data) => {
    const isJson = data !== undefined && !(data instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && {authorization: `Bearer ${token}`}),
        ...(isJson && {'content-type': 'application/json'}),
      },
      body: isJson ? JSON.stringify(data) : data,
    });
    const {status, headers} = response;
    return {
      status,
      headers,
      body: await (/json/.test(headers.get('content-type'))
        ? response.json()
        : response.text()),
    };
  };

  /** Gives the body, and throws on a refusal. */
  const succeeding = method => async (path, data) => {
    const {status, body} = await request(method, path, data);
    if (status >= 400) {
      throw new Error(
        `${method} ${path} gave ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  };
  const post = succeeding('POST');

  return {
    token,
    request,
    post,
    get: succeeding('GET'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    upload: async bytes => (await post('/photos', photoForm(bytes))).url,

    /** A socket that is not connected yet, so that listeners can be added first. */
    socket: options =>
      io(serverUrl, {
        auth: {token},
        transports: ['websocket'],
        forceNew: true,
        autoConnect: false,
        ...options,
      }),
  };
};

export const photoForm = (
  bytes,
  {name = 'photo.jpg', type = 'image/jpeg'} = {},
) => {
  const form = new FormData();
  form.append('photo', new Blob([bytes], {type}), name);
  return form;
};

/** Signs in with the code that `inbox` received, and gives the user's client. */
export const signIn = async (serverUrl, inbox, identifier) => {
  const visitor = createClient(serverUrl);
  await visitor.post('/auth/request', {identifier});
  const {token, user} = await visitor.post('/auth/verify', {
    identifier,
    code: inbox.codeFor(identifier),
  });
  return {...createClient(serverUrl, token), id: user.id, identifier};
};
