import { SOCKET_READY, SOCKET_REFUSAL_BASE } from '@arengo/contract/core';
import { SECOND } from '@arengo/contract/time';
import ReconnectingWebSocket from 'partysocket/ws';
import '../helpers/messageEventPolyfill';
import { SERVER_ADDRESS } from '../helpers/serverAddress';
import type { RealtimeService } from '../services/RealtimeService';

const FINAL_REFUSALS = [400, 401, 403, 404];

export const socketClient: RealtimeService = {
  connect(path, token, listener) {
    const socket = new ReconnectingWebSocket(
      SERVER_ADDRESS.replace(/^http/, 'ws') + path,
      null,
      {
        // Spread out, so that a full hall does not return at once after a restart.
        minReconnectionDelay: SECOND * (1 + Math.random()),
        maxReconnectionDelay: 30 * SECOND,
        reconnectionDelayGrowFactor: 2,
        connectionTimeout: 10 * SECOND,
      },
    );
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(data) as { type: string };
      if (message.type === SOCKET_READY.type) listener.onReady();
      else listener.onMessage(message);
    };
    socket.onclose = ({ code }) => {
      const status = code - SOCKET_REFUSAL_BASE;
      if (!FINAL_REFUSALS.includes(status)) return;
      socket.close();
      listener.onRefused(status);
    };
    return () => socket.close();
  },
};
