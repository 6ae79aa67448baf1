import { once } from 'node:events';
import { WebSocket } from 'ws';

/** Calls the API by its wire names, as any client would. Every call gives `{status, body, headers}`. */
export function clientFor(url: string, token?: string) {
  async function call(method: string, path: string, body?, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer()),
    };
  }

  return {
    call,
    get: (path: string, headers?) => call('GET', path, undefined, headers),
    post: (path: string, body?, headers?) => call('POST', path, body, headers),
    put: (path: string, body?, headers?) => call('PUT', path, body, headers),
    patch: (path: string, body?, headers?) =>
      call('PATCH', path, body, headers),
    delete: (path: string, body?, headers?) =>
      call('DELETE', path, body, headers),

    /** Resolves once the socket is ready or refused. `closed` gives the close code. */
    async listen(path: string) {
      const socket = new WebSocket(url.replace(/^http/, 'ws') + path);
      const messages = [];
      socket.on('open', () =>
        socket.send(JSON.stringify({ token: token ?? '' })),
      );
      socket.once('message', () =>
        socket.on('message', (data) => messages.push(JSON.parse(String(data)))),
      );
      const closed = new Promise<number>((resolve) =>
        socket.once('close', resolve),
      );
      await Promise.race([once(socket, 'message'), closed]);
      return {
        messages,
        closed,
        isOpen: () => socket.readyState === socket.OPEN,
        close: () => socket.close(),
      };
    },
  };
}

/** The body of a call that a test only needs to have worked. */
export async function ok(call) {
  const { status, body } = await call;
  if (status !== 200)
    throw new Error(`Expected 200, got ${status} ${JSON.stringify(body)}`);
  return body;
}
