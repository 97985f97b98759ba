import type { Context } from '../../context.ts';
import { isUniqueViolation } from '../../db/database.ts';
import { lockActor } from '../../db/locks.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createFieldError } from '../../errors.ts';
import {
  consumeEmailCode,
  createWrongCodeError,
  sendCodeRefusal,
  sendEmailCode,
} from '../auth/emailCodes.ts';
import { recordEmailChange, sendChangeNotice } from './emailChangeNotices.ts';
import { findUserByEmail, isEmailTaken, setUserEmail } from './emailOwner.ts';
import type { EmailChangeRequest } from './schemas.ts';

// Only the mailbox learns that an address is taken. The requester gets the usual responses.

const ADDRESS_TAKEN_EMAIL = {
  subject: 'This address is already in use on Etal',
  heading: 'This address is already in use',
  paragraphs: [
    'Someone asked to move their Etal account to this address, but it belongs to another account. Nothing has changed.',
    'If that was you, sign in with this address, then change that account’s address or delete it. If not, you can ignore this email.',
  ],
};

async function isOwnEmail(context: Context, viewerId: string, email: string): Promise<boolean> {
  return (await findUserByEmail(context, email))?.id === viewerId;
}

export async function requestEmailChange(
  context: Context,
  viewerId: string,
  email: string,
  clientAddress: string,
): Promise<void> {
  if (await isOwnEmail(context, viewerId, email)) {
    throw createFieldError('email', 'This is already your address');
  }
  const target = { email, purpose: 'change_email', clientAddress } as const;
  if (await isEmailTaken(context, email)) {
    await sendCodeRefusal(context, target, ADDRESS_TAKEN_EMAIL);
  } else {
    await sendEmailCode(context, target);
  }
}

/** Returns the id of the recorded change, or undefined if the user already has `email`. */
function replaceEmail(
  context: Context,
  viewerId: string,
  email: string,
): Promise<string | undefined> {
  return runTransaction(context, async (context) => {
    const user = await lockActor(context, viewerId);
    if (user.email === null || user.email === email) {
      return undefined;
    }
    if (await isEmailTaken(context, email)) {
      throw createWrongCodeError();
    }
    await setUserEmail(context, user, email);
    return recordEmailChange(context, viewerId, user.email);
  }).catch((error: unknown) => {
    throw isUniqueViolation(error, 'users_email_key') ? createWrongCodeError() : error;
  });
}

/** Repeating a request that succeeded changes nothing. */
export async function changeEmail(
  context: Context,
  viewerId: string,
  { email, code }: EmailChangeRequest,
  clientAddress: string,
): Promise<void> {
  if (await isOwnEmail(context, viewerId, email)) {
    return;
  }
  await consumeEmailCode(context, { email, purpose: 'change_email', clientAddress }, code);
  const changeId = await replaceEmail(context, viewerId, email);
  if (changeId !== undefined) {
    await sendChangeNotice(context, changeId).catch((error: unknown) => {
      context.logger.warn({ error, changeId }, 'email change notice failed and will be retried');
    });
  }
}
