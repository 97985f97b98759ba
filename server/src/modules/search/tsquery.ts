import { sql, type SQL } from 'drizzle-orm';
import { searchDocuments } from '../../db/schema/index.ts';

// Builds tsquery text. `fold_text` has removed every character that would need escaping.

export function matchLexeme(lexeme: string): string {
  return `'${lexeme}'`;
}

export function matchPrefix(prefix: string): string {
  return `'${prefix}':*`;
}

export function matchTitlePrefix(prefix: string): string {
  return `'${prefix}':*A`;
}

export function matchAny(tsqueries: string[]): string {
  return `(${[...new Set(tsqueries)].join(' | ')})`;
}

export function matchAll(tsqueries: string[]): string {
  return `(${tsqueries.join(' & ')})`;
}

export function matchPhrase(tsqueries: string[]): string {
  return `(${tsqueries.join(' <-> ')})`;
}

export function selectTsquery(tsquery: string): SQL {
  return sql`${tsquery}::tsquery`;
}

export function hasMatch(tsquery: string): SQL {
  return sql`${searchDocuments.lexemes} @@ ${selectTsquery(tsquery)}`;
}
