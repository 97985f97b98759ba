import { expect, test } from 'vitest';
import { MAX_FRAME_BYTES, type ServerFrame } from '../../src/realtime/frames.ts';
import { connectSocket, type SocketClient } from '../socketClient.ts';
import { setUpHarness } from './harness.ts';
import {
  buildDeeplyNestedText,
  DEEPLY_NESTED_JSON,
  listJsonCases,
  MALFORMED_JSON_TEXTS,
} from './jsonCases.ts';
import { CLIENT_FRAME_SCHEMAS, type Schema } from './openApi.ts';
import { buildExample } from './values.ts';

type FrameError = Extract<ServerFrame, { type: 'message.error' }>['error'];

const FRAME_TYPES = CLIENT_FRAME_SCHEMAS.map((schema) => ({
  type: schema.properties?.type?.enum?.[0],
  schema,
}));

const harness = setUpHarness();

function connectMember(): Promise<SocketClient> {
  return connectSocket(harness.url, harness.dataset.users.member);
}

function buildValidFrame(schema: Schema): object {
  const { conversationId } = harness.dataset;
  return { ...(buildExample(schema) as object), conversationId };
}

/** Sends `text` and returns the error that it causes, if any. */
async function sendText(client: SocketClient, text: string): Promise<FrameError | undefined> {
  const errorCount = client.getFrames('message.error').length;
  const pongCount = client.getFrames('pong').length;
  client.socket.send(text);
  // Frames are answered in order, so the pong follows any reply to `text`.
  client.send({ type: 'ping' });
  await client.waitForFrames('pong', pongCount + (text.includes('"type":"ping"') ? 2 : 1));
  return client.getFrames('message.error')[errorCount]?.error;
}

test.each(FRAME_TYPES)('the socket accepts $type when it is valid', async ({ schema }) => {
  const text = JSON.stringify(buildValidFrame(schema));

  expect(await sendText(await connectMember(), text)).toBeUndefined();
});

test.each(FRAME_TYPES)(
  'the socket names the field and stores nothing when $type is invalid',
  async ({ schema }) => {
    const client = await connectMember();
    const snapshot = await harness.readSnapshot();
    const validFrame = buildValidFrame(schema);
    const cases = [
      ...listJsonCases(schema, validFrame)
        .filter(({ isInvalid, path }) => isInvalid && path.length > 0)
        .map(({ path, value }) => ({ fieldName: path.join('.'), text: JSON.stringify(value) })),
      ...Object.keys(schema.properties ?? {}).map((fieldName) => ({
        fieldName,
        text: buildDeeplyNestedText(validFrame, fieldName),
      })),
    ];

    for (const { fieldName, text } of cases) {
      expect(await sendText(client, text), text.slice(0, 200)).toMatchObject({
        code: 'invalid_input',
        fieldErrors: { [fieldName]: expect.any(String) },
      });
    }
    expect(await harness.restoreSnapshot(snapshot)).toEqual([]);
  },
);

test.each(FRAME_TYPES)(
  'the socket stores or refuses $type when a value is extreme',
  async ({ schema }) => {
    const client = await connectMember();
    const snapshot = await harness.readSnapshot();
    const cases = listJsonCases(schema, buildValidFrame(schema));

    for (const { name, value } of cases.filter(({ isInvalid }) => !isInvalid)) {
      const error = await sendText(client, JSON.stringify(value));
      const changedTables = await harness.restoreSnapshot(snapshot);

      expect(error?.code, name).not.toBe('internal_error');
      expect(error ? changedTables : [], name).toEqual([]);
    }
    expect(client.socket.readyState).toBe(client.socket.OPEN);
  },
);

test('the socket returns an error when a frame is not a JSON object', async () => {
  const client = await connectMember();

  for (const text of [...MALFORMED_JSON_TEXTS, 'null', '7', '"ping"', DEEPLY_NESTED_JSON]) {
    const error = await sendText(client, text);

    expect(['malformed_request', 'invalid_input'], text.slice(0, 20)).toContain(error?.code);
  }
});

test.each([
  { name: 'oversized', data: Buffer.alloc(MAX_FRAME_BYTES + 1, ' '), closeCode: 1009 },
  { name: 'invalid UTF-8', data: Buffer.of(0xed, 0xa0, 0x80), closeCode: 1007 },
])('the socket closes with $closeCode when a frame is $name', async ({ data, closeCode }) => {
  const client = await connectMember();

  client.socket.send(data, { binary: false });

  expect(await client.closed).toBe(closeCode);
});
