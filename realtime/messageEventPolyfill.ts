/** partysocket constructs a MessageEvent for each message, and React Native has no such global. */
export function installMessageEvent(): void {
  class MessageEventPolyfill extends Event {
    readonly data: unknown;

    constructor(type: string, { data }: { data: unknown }) {
      super(type);
      this.data = data;
    }
  }

  globalThis.MessageEvent ??= MessageEventPolyfill as unknown as typeof MessageEvent;
}
