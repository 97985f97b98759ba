import { createSession } from '../../../server/src/modules/auth/sessions';
import { createApiClient } from '../../../server/test/apiClient';
import { createTask } from '../../../server/test/factories';
import { PNG_CONTENT } from '../../../server/test/imageFactories';
import type { TestServer } from '../../support/startTestServer';
import type { Scenario } from '../types';

const PROFILE = 'users/:ada';
const PUBLICATIONS = 'users/:ada > Publication';
const EDIT_PROFILE = 'users/:ada > Edit profile';
const DEVICES = 'settings > devices';
const NEW_EMAIL = 'ada@lund.example';

const buildCodeBody = ({ mailer }: TestServer) => ({
  email: NEW_EMAIL,
  code: mailer.getLatestCode(NEW_EMAIL),
});

export const profiles: Scenario = {
  cases: [
    { by: 'ada', write: 'PATCH /me', body: { displayName: 'Ada Renamed' }, ada: [PROFILE] },
    {
      by: 'ada',
      write: 'POST /me/publications',
      body: { title: 'Phases of oxide powders', year: 2024 },
      creates: 'paper',
      ada: [PROFILE],
    },
    {
      by: 'ada',
      write: 'PATCH /me/publications/:paper',
      body: { venue: 'Acta Materialia' },
      ada: [PROFILE, PUBLICATIONS],
    },
    {
      by: 'ada',
      write: 'POST /me/publications/import',
      body: { items: [{ title: 'Blue pigments', year: 2023 }] },
      ada: [PROFILE, PUBLICATIONS],
    },
    { by: 'ada', write: 'DELETE /me/publications/:paper', ada: [PROFILE, PUBLICATIONS] },
    { by: 'ada', write: 'PUT /me/photo', file: PNG_CONTENT, ada: [EDIT_PROFILE] },
    { by: 'ada', write: 'DELETE /me/photo', ada: [EDIT_PROFILE] },
  ],
};

export const account: Scenario = {
  setUp: async ({ context, url }, { ada, ben }) => {
    const spareClient = createApiClient(url, await createSession(context, ada.id));
    const { items: sessions } = (await spareClient.get('/me/sessions')).body;
    for (const title of ['Raman maps of six pigments', 'Dating of four beams']) {
      const task = await createTask(context, ben, { title });
      await createApiClient(url, ben.token).post(`/tasks/${task.id}/invitations`, {
        userId: ada.id,
      });
    }
    return {
      spareSession: sessions.find(({ isCurrent }) => isCurrent)!.id,
      notification: (await spareClient.get('/notifications')).body.items[0]!.id,
    };
  },
  cases: [
    { by: 'ada', write: 'POST /notifications/:notification/read', ada: ['notifications', 'feed'] },
    { by: 'ada', write: 'POST /notifications/read', body: {}, ada: ['notifications', 'feed'] },
    {
      by: 'ada',
      write: 'PATCH /notification-preferences',
      body: { weeklyEmail: true },
      ada: ['settings/notifications'],
    },
    { by: 'ada', write: 'DELETE /me/sessions/:spareSession', ada: [DEVICES] },
    { by: 'ada', write: 'DELETE /me/sessions', ada: [DEVICES] },
    { by: 'ada', write: 'POST /me/email/code', body: { email: NEW_EMAIL } },
    { by: 'ada', write: 'POST /me/email', body: buildCodeBody, ada: ['settings'] },
    { by: 'ada', write: 'POST /auth/code', body: { email: NEW_EMAIL } },
    { by: 'ada', write: 'POST /auth/verify', body: buildCodeBody, ada: [DEVICES] },
  ],
};
