import { DeviceEventEmitter, NativeModules } from 'react-native';

// The tests run React Native's own WebSocket class on a mock of its native module.
Object.assign(globalThis, {
  WebSocket: jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default,
});
const { createWebSocketClass } = jest.requireActual<typeof import('./webSocket')>('./webSocket');
const { WebSocketModule } = NativeModules;

function createSocket() {
  const socket = new (createWebSocketClass('secret'))('wss://api.etal.test/ws');
  const [url, , { headers }, id] = WebSocketModule.connect.mock.lastCall;
  return { socket, url, headers, id };
}

beforeEach(() => jest.clearAllMocks());

test('createWebSocketClass sends the bearer header with the handshake', () => {
  expect(createSocket()).toMatchObject({
    url: 'wss://api.etal.test/ws',
    headers: { Authorization: 'Bearer secret' },
  });
});

test('close is repeated after the handshake when the socket was still connecting', () => {
  const { socket, id } = createSocket();
  socket.close();
  WebSocketModule.close.mockClear();

  DeviceEventEmitter.emit('websocketOpen', { id });

  expect(WebSocketModule.close).toHaveBeenCalledWith(1000, '', id);
});
