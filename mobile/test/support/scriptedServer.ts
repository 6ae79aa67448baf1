class Answer {
  constructor(status, body, headers) {
    Object.assign(this, { status, body, headers });
  }
}

export const page = (items, next_cursor = null) => ({ items, next_cursor });

/** A reply other than 200. */
export const refusal = (status: number, body = {}, headers = {}) =>
  new Answer(
    status,
    typeof body === 'string'
      ? body
      : { code: 'refused', message: 'Refused.', ...body },
    headers,
  );

export const noAnswer = () => Promise.reject(new Error('Network Error'));

/**
 * Stands where the app's HTTP and realtime services do. `replies` maps routes
 * such as `GET /events/:id` to a body, a `refusal`, or a function of the request.
 */
export function scriptedServer(replies = {}, now?: string) {
  const sockets = new Set();
  const watchers = new Set();
  let isReachable = true;

  const matches = (route: string, { method, path }) =>
    new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}$`).test(
      `${method} ${path}`,
    );

  const server = {
    replies,
    /** What the Date header says. */
    now,
    requests: [],
    requestsTo: (route: string) =>
      server.requests.filter((request) => matches(route, request)),
    /** The listeners of the open sockets: call `onReady`, `onMessage` or `onRefused` inside `act`. */
    socketsAt: (path: string) =>
      [...sockets].filter((socket) => socket.path === path),

    setReachable(value: boolean) {
      isReachable = value;
      watchers.forEach((watcher) => watcher(value));
    },

    http: {
      async send(request) {
        if (!isReachable) return noAnswer();
        server.requests.push(request);
        const route = Object.keys(replies).findLast((key) =>
          matches(key, request),
        );
        const script = route
          ? replies[route]
          : refusal(404, {
              code: 'not_found',
              message: `No reply for ${request.path}`,
            });
        const result =
          typeof script === 'function' ? await script(request) : script;
        const { status, body, headers } =
          result instanceof Answer ? result : new Answer(200, result ?? {}, {});
        const date = new Date(server.now ?? Date.now()).toUTCString();
        return {
          status,
          body: JSON.parse(JSON.stringify(body)),
          headers: { date, ...headers },
        };
      },
      watchReachability(watcher) {
        watchers.add(watcher);
        return () => watchers.delete(watcher);
      },
    },

    realtime: {
      connect(path, token, listener) {
        const socket = { path, token, ...listener };
        sockets.add(socket);
        return () => void sockets.delete(socket);
      },
    },
  };
  return server;
}
