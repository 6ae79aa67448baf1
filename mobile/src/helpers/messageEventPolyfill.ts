// partysocket copies each message into a MessageEvent, which React Native does not make global.
globalThis.MessageEvent ??= class extends Event {
  readonly data: unknown;

  constructor(type: string, init?: MessageEventInit) {
    super(type);
    this.data = init?.data;
  }
} as unknown as typeof MessageEvent;
