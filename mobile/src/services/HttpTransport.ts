/** A file on this device, as a picker describes it. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export interface SendOptions {
  /** Sends these parts, in their order, as a multipart body. */
  form?: Record<string, string | LocalFile>;
  /** How much of the upload has left, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** In milliseconds. */
  timeout?: number;
  signal?: AbortSignal;
}

export interface HttpRequest extends SendOptions {
  method: string;
  path: string;
  headers: Record<string, string>;
  query?: unknown;
  body?: unknown;
  /** Leaves a successful reply as text. */
  wantsText?: boolean;
}

export interface HttpReply {
  status: number;
  /** Named in lower case. */
  headers: Partial<Record<string, string>>;
  body: unknown;
}

export interface HttpTransport {
  /** Resolves with any answer, whatever its status, and rejects when there is none. */
  send(request: HttpRequest): Promise<HttpReply>;
  /** Reports whether the server seems within reach. Returns how to stop. */
  watchReachability(listener: (isReachable: boolean) => void): () => void;
}
