import { getClientAddress } from '../../http/clientAddress.ts';
import { createRouter, defineRoute, describeJson, describeJsonBody } from '../../http/router.ts';
import { sendEmailCode } from './emailCodes.ts';
import { codeRequestSchema, signInRequestSchema, signInResultSchema } from './schemas.ts';
import { revokeSessions } from './sessions.ts';
import { signIn } from './signIn.ts';

export const authRouter = createRouter();

authRouter.openapi(
  defineRoute({
    operationId: 'requestSignInCode',
    summary: 'Email a sign-in code',
    description:
      'Earlier codes stay valid, up to 20 for an address, and a code that is used stops ' +
      'counting towards the rate limits. An IPv6 /64 counts as one IP address. The address may ' +
      'have a name or `mailto:`, and is stored in lowercase ASCII. One with a misplaced dot is ' +
      'refused once and passes when repeated.',
    method: 'post',
    path: '/auth/code',
    access: 'public',
    request: { body: describeJsonBody(codeRequestSchema) },
    responses: {
      204: { description: 'The code was sent, whether or not the address has an account' },
    },
  }),
  async (c) => {
    const { email } = c.req.valid('json');
    await sendEmailCode(c.var.context, {
      email,
      purpose: 'sign_in',
      clientAddress: getClientAddress(c),
    });
    return c.body(null, 204);
  },
);

authRouter.openapi(
  defineRoute({
    operationId: 'signIn',
    summary: 'Exchange a sign-in code for a session',
    method: 'post',
    path: '/auth/verify',
    access: 'public',
    request: { body: describeJsonBody(signInRequestSchema) },
    responses: { 200: describeJson(signInResultSchema, 'The session token and its user') },
  }),
  async (c) => c.json(await signIn(c.var.context, c.req.valid('json'), getClientAddress(c)), 200),
);

authRouter.openapi(
  defineRoute({
    operationId: 'signOut',
    summary: 'End the current session',
    method: 'post',
    path: '/auth/signout',
    access: 'session',
    responses: { 204: { description: 'The session has ended' } },
  }),
  async (c) => {
    await revokeSessions(c.var.context, c.var.viewer.id, c.var.viewer.sessionId);
    return c.body(null, 204);
  },
);
