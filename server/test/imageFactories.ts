import sharp, { type Sharp } from 'sharp';
import type { Context } from '../src/context.ts';
import { uploadAttachment } from '../src/modules/conversations/attachments/uploadAttachment.ts';
import { getMe } from '../src/modules/profiles/getMe.ts';
import { setProfilePhoto } from '../src/modules/profiles/profilePhoto.ts';
import { createMessage } from './conversationFactories.ts';

export function createImage(width = 8, height = 8, background = 'teal'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const PNG_CONTENT = await createImage().png().toBuffer();

/** Returns the photo's id. */
export async function createProfilePhoto(context: Context, user: { id: string }): Promise<string> {
  await setProfilePhoto(context, user.id, PNG_CONTENT);
  return String((await getMe(context, user.id)).photoId);
}

/** Uploads an image and sends it. Returns the attachment's id. */
export async function createImageMessage(
  context: Context,
  conversationId: string,
  sender: { id: string },
  content: Buffer = PNG_CONTENT,
): Promise<string> {
  const file = { conversationId, fileName: 'gel.png', mediaType: 'image/png', content };
  const attachmentId = await uploadAttachment(context, sender.id, file);
  await createMessage(context, conversationId, sender, '', attachmentId);
  return attachmentId;
}

/** The API client reads every body that is not JSON as text. */
export async function downloadBytes(url: string, user?: { token: string }): Promise<Buffer> {
  const headers = user && { authorization: `Bearer ${user.token}` };
  return Buffer.from(await (await fetch(url, { headers })).arrayBuffer());
}
