import { z } from '@hono/zod-openapi';
import { createTextSchema } from '../../http/schemas.ts';

export const tagLabelSchema = createTextSchema(1, 80);

export function createTagListSchema(maxItems: number): z.ZodArray<z.ZodString> {
  return z.array(tagLabelSchema).max(maxItems, `Choose at most ${maxItems}`);
}
