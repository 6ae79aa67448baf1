import {
  fillPath,
  type MessageOf,
  type SocketEndpoint,
} from '@arengo/contract/core';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import { refuseToken } from '../reducers/sessionToken';
import { useIsOnline } from './useConnection';
import { useAppDispatch, useAppSelector } from './useStore';

interface Options<S extends SocketEndpoint> {
  params?: Record<string, string>;
  skip?: boolean;
  onMessage(message: MessageOf<S>): void;
  /** Called at each connection: the moment to fetch what was missed. */
  onReady?(): void;
  onRefused?(status: number): void;
}

/** Listens while the component is mounted, someone is signed in and the server is in reach. */
export function useSocket<S extends SocketEndpoint>(
  socket: S,
  options: Options<S>,
): void {
  const { realtime } = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const isWanted = useIsOnline() && !options.skip;
  const path = fillPath(socket.path, options.params);

  const onReady = useEffectEvent(() => options.onReady?.());
  const onMessage = useEffectEvent((message: unknown) => {
    // A newer server may send kinds that this version does not know.
    const known = socket.message.safeParse(message);
    if (known.success) options.onMessage(known.data as MessageOf<S>);
  });
  const onRefused = useEffectEvent((status: number) =>
    options.onRefused?.(status),
  );

  useEffect(() => {
    if (!token || !isWanted) return;
    return realtime.connect(path, token, {
      onReady: () => onReady(),
      onMessage: (message) => onMessage(message),
      onRefused: (status) =>
        status === 401 ? dispatch(refuseToken(token)) : onRefused(status),
    });
  }, [dispatch, isWanted, path, realtime, token]);
}
