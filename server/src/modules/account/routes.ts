import { getClientAddress } from '../../http/clientAddress.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { codeRequestSchema } from '../auth/schemas.ts';
import { getMe } from '../profiles/getMe.ts';
import { meSchema } from '../profiles/schemas.ts';
import { changeEmail, requestEmailChange } from './changeEmail.ts';
import { deleteAccount } from './deletion/deleteAccount.ts';
import { deviceRouter } from './deviceRoutes.ts';
import { exportAccount } from './export/exportAccount.ts';
import { deletionPageRouter } from './pages/deletionRoutes.ts';
import { legalPageRouter } from './pages/legalRoutes.ts';
import { undoPageRouter } from './pages/undoRoutes.ts';
import { emailChangeRequestSchema } from './schemas.ts';

export const accountRouter = createRouter();

for (const router of [deviceRouter, deletionPageRouter, legalPageRouter, undoPageRouter]) {
  accountRouter.route('/', router);
}

accountRouter.openapi(
  defineRoute({
    operationId: 'requestEmailChange',
    summary: 'Email a code to a new address',
    method: 'post',
    path: '/me/email/code',
    access: 'unsuspended',
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: { 204: { description: 'An email was sent, whether or not the address is taken' } },
  }),
  async (c) => {
    const { email } = c.req.valid('json');
    await requestEmailChange(c.var.context, c.var.viewer.id, email, getClientAddress(c));
    return c.body(null, 204);
  },
);

accountRouter.openapi(
  defineRoute({
    operationId: 'changeEmail',
    summary: 'Change the address with the code that was sent to it',
    method: 'post',
    path: '/me/email',
    access: 'unsuspended',
    request: { body: describeJsonBody(emailChangeRequestSchema) },
    responses: { 200: describeJson(meSchema, 'The user with the new address') },
  }),
  async (c) => {
    const { context, viewer } = c.var;
    await changeEmail(context, viewer.id, c.req.valid('json'), getClientAddress(c));
    return c.json(await getMe(context, viewer.id), 200);
  },
);

accountRouter.openapi(
  defineRoute({
    operationId: 'exportAccount',
    summary: 'Download everything that the user stored',
    method: 'get',
    path: '/me/export',
    access: 'session',
    responses: {
      200: {
        description: 'A JSON file with one property per kind of record, and files in base64',
      },
    },
  }),
  async (c) =>
    c.newResponse(await exportAccount(c.var.context, c.var.viewer.id), 200, {
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Disposition': 'attachment; filename="etal-export.json"',
    }),
);

accountRouter.openapi(
  defineRoute({
    operationId: 'deleteAccount',
    summary: 'Delete the account',
    method: 'delete',
    path: '/me',
    access: 'session',
    responses: { 204: { description: 'The account is deleted and its sessions have ended' } },
  }),
  async (c) => {
    await deleteAccount(c.var.context, c.var.viewer.id);
    return c.body(null, 204);
  },
);
