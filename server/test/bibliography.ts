import { parseBibliography } from '../src/modules/publications/bibliography/parseBibliography.ts';
import type { Work } from '../src/modules/publications/DuplicateIndex.ts';
import type { ImportPreview } from '../src/modules/publications/schemas.ts';

/** A refused file has no items. */
type ParsedContent = ImportPreview & { refusal?: string };

export function parseContent(content: string | Buffer, existingWorks: Work[] = []): ParsedContent {
  const result = parseBibliography({ bytes: Buffer.from(content), existingWorks });
  return { items: [], skipped: [], ...result };
}

export function buildRis(...lines: string[]): string {
  return ['TY  - JOUR', ...lines, 'ER  - ', ''].join('\n');
}

export function getTitles({ items }: ImportPreview): string[] {
  return items.map((item) => item.title);
}
