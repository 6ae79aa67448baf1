import { act, screen, waitFor } from '@testing-library/react-native';
import { socketClient } from '../../src/api/socketClient';
import { aUser, renderApp } from '../support/renderApp';

jest.mock('../../src/navigations/areas/more', () => require('./sampleArea'));

test('a screen hears the kinds that it knows while online, and a refused session signs out', async () => {
  const app = await renderApp({ user: aUser(), path: 'secret/7' });
  const sockets = () => app.server.socketsAt('/ws/secrets/7');
  await screen.findByText('Heard nothing');
  act(() => sockets()[0].onMessage({ type: 'whisper', text: 'hello' }));
  act(() => sockets()[0].onMessage({ type: 'shout', text: 'HELLO' }));
  expect(screen.getByText('Heard hello')).toBeOnTheScreen();

  await app.goOffline();
  await waitFor(() => expect(sockets()).toHaveLength(0));
  await app.goOnline();
  await waitFor(() => expect(sockets()).toHaveLength(1));

  await act(async () => sockets()[0].onRefused(401));
  expect(app.store.getState().session.user).toBeNull();
});

describe('the socket client', () => {
  const { WebSocket } = globalThis;
  const listener = {
    onReady: jest.fn(),
    onMessage: jest.fn(),
    onRefused: jest.fn(),
  };
  let wires;

  const emit = (type, fields = {}) =>
    wires.at(-1).dispatchEvent(Object.assign(new Event(type), fields));

  beforeEach(() => {
    jest.useFakeTimers();
    wires = [];
    globalThis.WebSocket = class extends EventTarget {
      readyState = 1;
      send = jest.fn();
      close = () => (this.readyState = 3);
      constructor(url) {
        super();
        wires.push(Object.assign(this, { url, openedAt: Date.now() }));
      }
    };
  });
  afterEach(() => {
    jest.useRealTimers();
    globalThis.WebSocket = WebSocket;
  });

  async function drop(code) {
    wires.at(-1).readyState = 3;
    emit('close', { code });
    await jest.advanceTimersToNextTimerAsync();
  }

  test('greets with the token, keeps it out of the address, and retries ever more slowly', async () => {
    const close = socketClient.connect('/ws/x', 'secret', listener);
    await jest.advanceTimersByTimeAsync(0);
    emit('open');
    emit('message', { data: '{"type":"ready"}' });
    emit('message', { data: '{"type":"news"}' });
    expect(wires[0].url).toBe('ws://localhost:4000/ws/x');
    expect(wires[0].send).toHaveBeenCalledWith('{"token":"secret"}');
    expect(listener.onReady).toHaveBeenCalledTimes(1);
    expect(listener.onMessage.mock.calls).toEqual([[{ type: 'news' }]]);

    await drop(1006);
    await drop(1006);
    const [first, second, third] = wires.map(({ openedAt }) => openedAt);
    expect(third - second).toBeGreaterThan(second - first);
    close();
  });

  test('does not try again after a refusal', async () => {
    socketClient.connect('/ws/x', 'secret', listener);
    await jest.advanceTimersByTimeAsync(0);
    await drop(4401);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listener.onRefused.mock.calls).toEqual([[401]]);
    expect(wires).toHaveLength(1);
  });
});
