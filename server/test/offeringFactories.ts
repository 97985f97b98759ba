import type { Context } from '../src/context.ts';
import type { OfferingInput } from '../src/modules/offerings/schemas.ts';
import { createOffering } from '../src/modules/offerings/writeOffering.ts';

export const OFFERING_INPUT: OfferingInput = {
  title: '600 MHz NMR with a cryoprobe',
  description: 'Fridays are free for outside projects.',
  fields: ['Materials chemistry'],
};

/** Returns the offering's id. */
export function createTestOffering(
  context: Context,
  owner: { id: string },
  overrides: Partial<OfferingInput> = {},
): Promise<string> {
  return createOffering(context, owner.id, { ...OFFERING_INPUT, ...overrides });
}
