import type { z } from 'zod';
import type { RequestContext } from '../../../http/environment.ts';
import { getClientAddress } from '../../../http/clientAddress.ts';
import { createValidationError, reportError } from '../../../http/errorResponses.ts';
import { renderPage, type PageContent } from '../../../http/renderPage.ts';
import { createRouter, limitBodySize } from '../../../http/router.ts';
import { emailSchema } from '../../auth/emailAddress.ts';
import { consumeEmailCode, sendEmailCode, type CodeTarget } from '../../auth/emailCodes.ts';
import { codeSchema } from '../../auth/schemas.ts';
import { deleteAccount } from '../deletion/deleteAccount.ts';
import { findUserByEmail } from '../emailOwner.ts';

const PATH = '/web/delete-account';
const DELETED_PATH = `${PATH}/done`;
const NO_ACCOUNT_PATH = `${PATH}/no-account`;

const DELETED_PAGE: PageContent = {
  title: 'Your account is deleted',
  paragraphs: ['Thank you for being part of Etal. You can sign up again at any time.'],
};

const NO_ACCOUNT_PAGE: PageContent = {
  title: 'This address has no account',
  paragraphs: ['It may already be deleted, or you may have signed up with another address.'],
  link: { label: 'Try another address', url: PATH },
};

function buildEmailPage(email = ''): PageContent {
  return {
    title: 'Delete your Etal account',
    paragraphs: [
      'Your profile, tasks, proposals, messages and files are erased, and active collaborations are cancelled.',
      'Reviews you wrote stay, signed “Former researcher”, and your partners keep what you agreed with them.',
    ],
    fields: [{ name: 'email', type: 'email', label: 'Your account’s email', value: email }],
    submitLabel: 'Send code',
    link: { label: 'What goes and what stays', url: '/web/privacy' },
  };
}

function buildCodePage(email: string): PageContent {
  return {
    title: 'Check your email',
    paragraphs: [`We sent a six-digit code to ${email}. It works for 10 minutes.`],
    fields: [
      { name: 'email', type: 'hidden', value: email },
      { name: 'code', type: 'code', label: 'Six-digit code' },
    ],
    submitLabel: 'Delete my account',
    link: { label: 'Start again', url: PATH },
    note: 'Your account will be deleted at once. This can’t be undone.',
  };
}

function parseField<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createValidationError(result.error);
  }
  return result.data;
}

function buildCodeTarget(c: RequestContext, email: string): CodeTarget {
  return {
    email: parseField(emailSchema, email),
    purpose: 'delete_account',
    clientAddress: getClientAddress(c),
  };
}

/** The response is the same whether or not the address has an account. */
async function submitEmail(c: RequestContext, email: string): Promise<Response> {
  const target = buildCodeTarget(c, email);
  await sendEmailCode(c.var.context, target);
  return renderPage(c, buildCodePage(target.email));
}

/** Redirects, so that reloading the result does not submit the used code again. */
async function submitCode(c: RequestContext, email: string, code: string): Promise<Response> {
  const { context } = c.var;
  const target = buildCodeTarget(c, email);
  await consumeEmailCode(context, target, parseField(codeSchema, code));
  const user = await findUserByEmail(context, target.email);
  if (!user) {
    return c.redirect(NO_ACCOUNT_PATH, 303);
  }
  await deleteAccount(context, user.id);
  return c.redirect(DELETED_PATH, 303);
}

export const deletionPageRouter = createRouter();

deletionPageRouter.get(PATH, (c) => renderPage(c, buildEmailPage()));
deletionPageRouter.get(DELETED_PATH, (c) => renderPage(c, DELETED_PAGE));
deletionPageRouter.get(NO_ACCOUNT_PATH, (c) => renderPage(c, NO_ACCOUNT_PAGE));

deletionPageRouter.post(PATH, limitBodySize(), async (c) => {
  const form = new URLSearchParams(await c.req.text());
  const email = form.get('email') ?? '';
  const code = form.get('code');
  try {
    return await (code === null ? submitEmail(c, email) : submitCode(c, email, code));
  } catch (error) {
    const { userMessage, status } = reportError(error, c);
    const page = code === null ? buildEmailPage(email) : buildCodePage(email);
    return renderPage(c, { ...page, error: userMessage }, status);
  }
});
