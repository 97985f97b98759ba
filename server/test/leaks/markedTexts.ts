import { sql } from 'drizzle-orm';
import type { Context } from '../../src/context.ts';

/** Occurs in every marked text, as a word for search and as the start of the text's own marker. */
export const SHARED_MARKER = 'zqxmarker';

interface MarkedText {
  table: string;
  /** Column names, separated by spaces. */
  columns: string;
  /** SQL for the id of the user who wrote a row's text. */
  authorId: string;
  /** SQL that narrows the rows. */
  condition?: string;
}

const TASK_OWNER = '(select owner_id from tasks where tasks.id = task_id)';
const AGREEMENT_OWNER = '(select owner_id from collaborations where id = collaboration_id)';
const IS_IN_CHAT = 'id in (select attachment_id from conversation_attachments)';
const IS_PRIVATE = 'id in (select attachment_id from task_attachments where is_private)';
const FILES = { table: 'attachments', columns: 'file_name content', authorId: 'uploader_id' };

/** Every text that a user can write. The columns of one entry share a marker. */
// prettier-ignore
export const MARKED_TEXTS = {
  profile: { table: 'users', columns: 'display_name affiliation bio orcid email_domain skills capabilities', authorId: 'id' },
  email: { table: 'users', columns: 'email', authorId: 'id' },
  device: { table: 'sessions', columns: 'device_name', authorId: 'user_id' },
  education: { table: 'education_entries', columns: 'degree institution', authorId: 'user_id' },
  publication: { table: 'publications', columns: 'title venue doi url keywords', authorId: 'user_id' },
  offering: { table: 'offerings', columns: 'title description', authorId: 'owner_id' },
  task: { table: 'tasks', columns: 'title objective deliverables', authorId: 'owner_id' },
  quotedTask: { table: 'proposals', columns: 'deliverables', authorId: TASK_OWNER },
  privateDetails: { table: 'tasks', columns: 'private_details', authorId: 'owner_id' },
  proposal: { table: 'proposals', columns: 'approach terms', authorId: 'proposer_id' },
  question: { table: 'questions', columns: 'body', authorId: 'asker_id' },
  answer: { table: 'questions', columns: 'answer', authorId: TASK_OWNER },
  agreedTask: { table: 'collaborations', columns: 'title deliverables', authorId: 'owner_id' },
  agreedProposal: { table: 'collaborations', columns: 'approach terms', authorId: 'collaborator_id' },
  amendedTask: { table: 'amendments', columns: 'deliverables previous_deliverables', authorId: 'proposer_id', condition: `proposer_id = ${AGREEMENT_OWNER}` },
  amendedProposal: { table: 'amendments', columns: 'terms previous_terms', authorId: 'proposer_id', condition: `proposer_id <> ${AGREEMENT_OWNER}` },
  amendmentNote: { table: 'amendments', columns: 'note', authorId: 'proposer_id' },
  milestone: { table: 'milestones', columns: 'title', authorId: AGREEMENT_OWNER },
  cancellation: { table: 'collaborations', columns: 'cancellation_reason', authorId: 'cancelled_by_id' },
  review: { table: 'reviews', columns: 'comment', authorId: 'author_id', condition: 'released_at is not null' },
  unreleasedReview: { table: 'reviews', columns: 'comment', authorId: 'author_id', condition: 'released_at is null' },
  reply: { table: 'review_replies', columns: 'body', authorId: 'author_id' },
  message: { table: 'messages', columns: 'body', authorId: 'sender_id' },
  messageFile: { ...FILES, condition: IS_IN_CHAT },
  privateFile: { ...FILES, condition: IS_PRIVATE },
  sharedFile: { ...FILES, condition: `not ${IS_IN_CHAT} and not ${IS_PRIVATE}` },
  report: { table: 'reports', columns: 'details', authorId: 'reporter_id' },
  statement: { table: 'reports', columns: 'statement', authorId: 'target_user_id', condition: "target_type = 'collaboration'" },
} satisfies Record<string, MarkedText>;

/** The text columns without a marker, as patterns of `table.column`, each with its reason. */
export const UNMARKED_COLUMNS: [pattern: RegExp, reason: string][] = [
  [/_hash$|^(rate_limits|idempotency_keys)\.|\.direct_key$/, 'A hash, key or id'],
  [/\.country$|^notifications\.type$|^attachments\.media_type$/, 'A code, not free text'],
  [/(hidden|suspension)_reason$|^moderation_actions\./, 'Written by staff'],
  [/^(reports\.snapshot|report_attachments\.content)$/, 'Evidence that staff keep on purpose'],
  [/^(profile_photos|attachment_thumbnails)\./, 'Pixels, as visible as their profile or file'],
  [/^search_(documents|words)\./, 'Triggers derive it from marked columns'],
  [/^(tags|word_forms)\./, 'Shared vocabulary without an author; staff remove an abusive tag'],
  [/^email_changes\.previous_email$/, 'Read only by its user’s export and notice'],
  [/^blocks\.blocked_name$/, 'A copy of a name that the blocker has already read'],
];

export function getMarker(name: string): string {
  return `${SHARED_MARKER}${name.toLowerCase()}z`;
}

/** Returns the type of each column that can hold free text, by `table.column`. */
export async function getTextColumnTypes({ db }: Context): Promise<Map<string, string>> {
  const { rows } = await db.execute<{ path: string; type: string }>(sql`
    select table_name || '.' || column_name as path, udt_name as type
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE'
      and ltrim(udt_name, '_') in ('text', 'varchar', 'bpchar', 'json', 'jsonb', 'bytea')`);
  return new Map(rows.map(({ path, type }) => [path, type]));
}

/** Replaces each text of the author by its marker. Throws if they have written none of one kind. */
export async function markTexts(context: Context, authorId: string): Promise<void> {
  const types = await getTextColumnTypes(context);
  for (const [name, text] of Object.entries<MarkedText>(MARKED_TEXTS)) {
    const value = `${SHARED_MARKER} ${getMarker(name)}`;
    const assignments = text.columns.split(' ').map((column) => {
      const isArray = types.get(`${text.table}.${column}`) === '_text';
      return isArray ? `${column} = array['${value}']` : `${column} = '${value}'`;
    });
    const { rowCount } = await context.db.execute(sql`
      update ${sql.raw(text.table)} set ${sql.raw(assignments.join(', '))}
      where ${sql.raw(text.authorId)} = ${authorId} and ${sql.raw(text.condition ?? 'true')}`);
    if (rowCount === 0) {
      throw new Error(`user ${authorId} has no text "${name}"; add one in writeEveryText`);
    }
  }
  await context.db.execute(sql`update attachments set byte_count = octet_length(content)`);
}
