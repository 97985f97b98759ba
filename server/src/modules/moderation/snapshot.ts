import type { Context } from '../../context.ts';
import type { Snapshot } from './schemas.ts';

export interface CapturedTarget {
  authorId: string | null;
  affectedUserId?: string;
  snapshot: Snapshot;
}

/** Resolves to undefined unless the reporter can see the target. */
export type Capture = (
  context: Context,
  viewerId: string,
  id: string,
) => Promise<CapturedTarget | undefined>;

type PropertyName = Snapshot['properties'][number]['name'];

/** Omits the properties that have no text. */
export function buildSnapshot(
  headline: string,
  texts: Partial<Record<PropertyName, string | null>>,
): Snapshot {
  const properties = Object.entries(texts).flatMap(([name, text]) =>
    text ? [{ name: name as PropertyName, text }] : [],
  );
  return { headline, properties, messages: [] };
}
