test('createWebSocketClass passes the bearer header as the third constructor argument', () => {
  const NativeWebSocket = jest.fn();
  Object.assign(globalThis, { WebSocket: NativeWebSocket });
  const { createWebSocketClass } = jest.requireActual<typeof import('./webSocket')>('./webSocket');

  new (createWebSocketClass('secret'))('wss://api.etal.test/ws');

  expect(NativeWebSocket).toHaveBeenCalledWith('wss://api.etal.test/ws', undefined, {
    headers: { Authorization: 'Bearer secret' },
  });
});
