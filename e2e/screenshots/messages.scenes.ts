import { readFile } from 'node:fs/promises';

import type { Context } from '../../server/src/context';
import { deleteAttachment } from '../../server/src/modules/conversations/attachments/deleteAttachment';
import { uploadAttachment } from '../../server/src/modules/conversations/attachments/uploadAttachment';
import { createConversation } from '../../server/src/modules/conversations/createConversation';
import { markConversationRead } from '../../server/src/modules/conversations/markConversationRead';
import { createConversationPair, createMessage } from '../../server/test/conversationFactories';
import {
  createBlock,
  createCollaboration,
  createConnection,
  createTask,
  createUser,
} from '../../server/test/factories';
import { attachFirstFile, sendMessage } from '../steps/messages';
import type { Device } from '../support/Device';
import { defineScenes, type SceneSetup } from './harness/defineScenes';
import { pressButtons } from './harness/pressButtons';

const LONG_NAME = 'Maria de los Ángeles Featherstonehaugh-Кузнецова 王小明';
const QUEUED_TEXT = 'On my way to the instrument room.';
const DAY_MS = 86_400_000;

async function sendFile(
  context: Context,
  conversationId: string,
  sender: { id: string },
  fileName: string,
  caption = '',
) {
  const isImage = fileName.endsWith('.png');
  const attachmentId = await uploadAttachment(context, sender.id, {
    conversationId,
    fileName,
    mediaType: isImage ? 'image/png' : 'application/pdf',
    content: isImage ? await readFile('assets/icon.png') : Buffer.alloc(84_000),
  });
  await createMessage(context, conversationId, sender, caption, attachmentId);
  return attachmentId;
}

async function createThread(context: Context, displayName = 'Lena Brandt') {
  const user = await createUser(context, { displayName: 'Maya Okafor' });
  const partner = await createUser(context, { displayName });
  const task = await createTask(context, partner, {
    title: 'Grazing-incidence scans of nine bismuth films',
  });
  const { conversationId } = await createCollaboration(context, task, user);
  await createMessage(
    context,
    conversationId,
    partner,
    'The parcel left today. Three of the films oxidise, so keep them sealed.',
  );
  await sendFile(context, conversationId, partner, 'film-thicknesses.pdf');
  await createMessage(
    context,
    conversationId,
    user,
    'Will do. I’d follow the method in 10.5555/films.2024 for the first scan.',
  );
  await markConversationRead(context, partner.id, conversationId, 3);
  await createMessage(context, conversationId, partner, 'That suits us well.');
  return { user, partner, conversationId, link: `conversations/${conversationId}` };
}

const setUpInbox: SceneSetup = async ({ server: { context, clock } }) => {
  const { user } = await createThread(context);
  const others = [
    { name: 'Aditi Nair', kind: 'similar_idea', ageInDays: 0.02 },
    {
      name: 'Hiro Tanaka',
      kind: 'direct',
      ageInDays: 3,
      text: 'Shall we talk after the workshop?',
    },
    {
      name: LONG_NAME,
      kind: 'direct',
      ageInDays: 20,
      text: 'Thanks, I have sent the transcriptions to the archive.',
    },
  ] as const;
  for (const other of others) {
    const partner = await createUser(context, { displayName: other.name });
    await createConnection(context, user, partner);
    clock.advance(-other.ageInDays * DAY_MS);
    const id = await createConversation(context, {
      kind: other.kind,
      memberIds: [user.id, partner.id],
    });
    if ('text' in other) await createMessage(context, id, user, other.text);
    clock.advance(other.ageInDays * DAY_MS);
  }
  return { user, link: 'messages' };
};

const setUpThread: SceneSetup = ({ server }) => createThread(server.context);

const setUpEmptyThread: SceneSetup = async ({ server }) => {
  const { ada, conversationId } = await createConversationPair(server.context);
  return { user: ada, link: `conversations/${conversationId}` };
};

const setUpThreadWithImage: SceneSetup = async ({ server: { context } }) => {
  const thread = await createThread(context, LONG_NAME);
  await sendFile(
    context,
    thread.conversationId,
    thread.user,
    'a-very-long-name-for-the-second-batch-of-measurements.pdf',
  );
  await sendFile(context, thread.conversationId, thread.partner, 'holder.png');
  return thread;
};

const setUpDeletedFile: SceneSetup = async ({ server: { context } }) => {
  const thread = await createThread(context);
  const { conversationId, partner } = thread;
  const caption = 'The corrected table is on page 2.';
  const attachmentId = await sendFile(context, conversationId, partner, 'table.pdf', caption);
  await deleteAttachment(context, partner.id, attachmentId);
  return thread;
};

async function openDetails(app: Device) {
  await app.getByRole('button', { name: /conversation details/ }).click();
}

async function queueMessage(app: Device) {
  await app.getByText('That suits us well.').waitFor();
  await app.goOffline();
  await sendMessage(app, QUEUED_TEXT);
}

defineScenes('messages', [
  {
    name: 'inbox',
    setup: setUpInbox,
    variants: {
      empty: async ({ server }) => ({ user: await createUser(server.context), link: 'messages' }),
    },
  },
  {
    name: 'inbox-no-match',
    isStatic: true,
    setup: setUpInbox,
    steps: async (app) => {
      await app.getByRole('searchbox').fill('coral');
      await app.getByText('No conversation matches').waitFor();
    },
  },
  {
    name: 'thread',
    setup: setUpThread,
    variants: { empty: setUpEmptyThread, long: setUpThreadWithImage },
  },
  { name: 'thread-deleted-file', isStatic: true, setup: setUpDeletedFile },
  {
    name: 'inbox-deleted-file',
    isStatic: true,
    setup: async (fixtures) => ({ ...(await setUpDeletedFile(fixtures)), link: 'messages' }),
  },
  {
    name: 'thread-unread',
    isStatic: true,
    setup: async ({ server: { context } }) => {
      const thread = await createThread(context);
      await markConversationRead(context, thread.user.id, thread.conversationId, 4);
      for (let filmNumber = 1; filmNumber <= 24; filmNumber += 1) {
        const body = `Film ${filmNumber} is ${filmNumber * 7 + 30} nm thick.`;
        await createMessage(context, thread.conversationId, thread.partner, body);
      }
      return thread;
    },
    steps: (app) => app.getByRole('button', { name: /latest message, 1\d unread/ }).waitFor(),
  },
  { name: 'thread-queued', isStatic: true, setup: setUpThread, steps: queueMessage },
  {
    name: 'outbox-menu',
    isStatic: true,
    setup: setUpThread,
    steps: async (app) => {
      await queueMessage(app);
      await app.getByText(QUEUED_TEXT).click({ delay: 900 });
    },
  },
  {
    name: 'thread-failed-upload',
    isStatic: true,
    setup: setUpThread,
    steps: async (app) => {
      await app.page.route('**/attachments?*', (route) => route.abort());
      await attachFirstFile(app, {
        name: 'patterns.zip',
        mimeType: 'application/octet-stream',
        buffer: Buffer.alloc(2_400_000),
      });
      await app.getByRole('button', { name: 'Send', exact: true }).click();
      await app.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'thread-composing',
    isStatic: true,
    setup: setUpThread,
    steps: async (app) => {
      await attachFirstFile(app, {
        name: 'first-scan.csv',
        mimeType: 'text/csv',
        buffer: Buffer.alloc(9000),
      });
      await app
        .getByRole('textbox')
        .fill('Here is the first scan. The peak at 27° is broader than I expected.');
    },
  },
  {
    name: 'thread-read-only',
    isStatic: true,
    setup: async ({ server }) => {
      const thread = await createThread(server.context);
      await createBlock(server.context, thread.user, thread.partner);
      return thread;
    },
  },
  { name: 'thread-details', isStatic: true, setup: setUpThread, steps: openDetails },
  {
    name: 'message-menu',
    isStatic: true,
    setup: setUpThread,
    steps: (app) => app.getByText('That suits us well.').click({ delay: 900 }),
  },
  {
    name: 'patient-data-notice',
    isStatic: true,
    setup: setUpThread,
    steps: (app) => app.getByRole('button', { name: 'Attach a file' }).click(),
  },
  {
    name: 'image-preview',
    isStatic: true,
    setup: setUpThreadWithImage,
    steps: (app) => app.getByRole('button', { name: /holder\.png/ }).click(),
  },
  {
    name: 'files',
    setup: setUpThreadWithImage,
    variants: { empty: setUpEmptyThread },
    requests: /\/attachments$/,
    steps: async (app) => {
      await openDetails(app);
      await app.getByRole('button', { name: 'Files' }).click();
    },
  },
  {
    name: 'delete-file-dialog',
    isStatic: true,
    setup: setUpThreadWithImage,
    steps: pressButtons(/conversation details/, 'Files', /^Delete a-very/),
  },
  {
    name: 'attach-menu',
    isStatic: true,
    setup: setUpThread,
    steps: pressButtons('Attach a file', 'Yes, choose a file'),
  },
]);
