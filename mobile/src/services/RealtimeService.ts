export interface SocketListener {
  /** From now on nothing is missed. Called again after each reconnection. */
  onReady(): void;
  onMessage(message: { type: string }): void;
  /** The server turned the socket down with this HTTP status; it is not tried again. */
  onRefused(status: number): void;
}

export interface RealtimeService {
  /** Keeps a socket open until the returned function is called. */
  connect(path: string, token: string, listener: SocketListener): () => void;
}
