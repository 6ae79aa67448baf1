import type {
  RealtimeService,
  SocketListener,
} from '../../mobile/src/services/RealtimeService';

export interface LocalRealtime extends RealtimeService {
  emit(path: string, message: { type: string }): void;
}

/** Sockets with no server: each hears what is emitted on its path. */
export function localRealtime(): LocalRealtime {
  const paths = new Map<SocketListener, string>();
  return {
    connect(path, _token, listener) {
      paths.set(listener, path);
      listener.onReady();
      return () => void paths.delete(listener);
    },
    emit(path, message) {
      for (const [listener, followed] of paths)
        if (followed === path) listener.onMessage(message);
    },
  };
}
