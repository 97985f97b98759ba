import { z } from 'zod';
import type { Context } from '../context.ts';
import { ApiError } from '../errors.ts';
import { convertToApiError, createValidationError } from '../http/errorResponses.ts';
import { idSchema } from '../http/schemas.ts';
import { markConversationRead } from '../modules/conversations/markConversationRead.ts';
import { sendMessage } from '../modules/conversations/sendMessage.ts';
import { clientFrameSchema, type ClientFrame, type ServerFrame } from './frames.ts';

const FAILURE_RETRY_SECONDS = 1;

const clientIdSchema = z.object({ clientId: idSchema });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('malformed_request', 'The frame is not valid JSON');
  }
}

async function runFrame(
  context: Context,
  userId: string,
  frame: ClientFrame,
): Promise<ServerFrame | undefined> {
  switch (frame.type) {
    case 'message.send': {
      const message = await sendMessage(context, userId, frame);
      return { type: 'message.ack', clientId: frame.clientId, message };
    }
    case 'conversation.read':
      await markConversationRead(context, userId, frame.conversationId, frame.sequence);
      return undefined;
    case 'ping':
      return { type: 'pong' };
  }
}

function buildErrorFrame(context: Context, error: unknown, input: unknown): ServerFrame {
  const { code, status, userMessage, fieldErrors, retryAfterSeconds } = convertToApiError(error);
  if (status >= 500) {
    context.logger.error({ error }, 'socket frame failed');
  }
  return {
    type: 'message.error',
    clientId: clientIdSchema.safeParse(input).data?.clientId ?? null,
    error: { code, message: userMessage, fieldErrors },
    retryAfterSeconds: retryAfterSeconds ?? (status >= 500 ? FAILURE_RETRY_SECONDS : undefined),
  };
}

/** Runs one client frame and returns the reply, if it has one. Never rejects. */
export async function handleFrame(
  context: Context,
  userId: string,
  text: string,
): Promise<ServerFrame | undefined> {
  let input: unknown;
  try {
    input = parseJson(text);
    const result = clientFrameSchema.safeParse(input);
    if (!result.success) {
      throw createValidationError(result.error);
    }
    return await runFrame(context, userId, result.data);
  } catch (error) {
    return buildErrorFrame(context, error, input);
  }
}
