/** React Native's WebSocket takes handshake headers in a third argument that the DOM type lacks. */
const NativeWebSocket: new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket = WebSocket;

export function createWebSocketClass(token: string): new (url: string) => WebSocket {
  return class AuthenticatedWebSocket extends NativeWebSocket {
    constructor(url: string) {
      super(url, undefined, { headers: { Authorization: `Bearer ${token}` } });
    }

    /** Android's WebSocketModule ignores `close` until the handshake ends, and then stays open. */
    override close(code?: number, reason?: string): void {
      if (this.readyState === this.CONNECTING) {
        this.addEventListener('open', () => this.close(code, reason));
      }
      super.close(code, reason);
    }
  };
}
