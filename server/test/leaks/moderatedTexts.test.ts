import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { collaborations, tasks } from '../../src/db/schema/index.ts';
import { deleteAccount } from '../../src/modules/account/deletion/deleteAccount.ts';
import { blockUser } from '../../src/modules/blocks/blocks.ts';
import { hideTarget } from '../../src/modules/moderation/hideTarget.ts';
import { suspendUser } from '../../src/modules/moderation/suspendUser.ts';
import { setUpDatasetServer } from '../authorization/datasetServer.ts';
import {
  getMarker,
  getTextColumnTypes,
  MARKED_TEXTS,
  markTexts,
  SHARED_MARKER,
  UNMARKED_COLUMNS,
} from './markedTexts.ts';
import { collectOutputs } from './scanResponses.ts';
import { writeEveryText } from './writeEveryText.ts';

const server = setUpDatasetServer();

const TEXT_NAMES = Object.keys(MARKED_TEXTS);

/** The id of the author's photo, which the scan counts as part of the profile. */
const PHOTO_ID = crypto.randomUUID();

/** What a partner keeps of their shared work when the author is hidden, suspended or blocked. */
const SHARED_WORK = [
  'agreedTask',
  'agreedProposal',
  'amendedTask',
  'amendedProposal',
  'milestone',
  'review',
];
const CORRESPONDENCE = ['amendmentNote', 'reply', 'message', 'messageFile'];

/** The partner's profile shows the title of their completed work, and the review of it. */
const TRACK_RECORD = ['agreedTask', 'review'];

/** Staff read the profile of a user with a case, and what the user told them. */
const CASE_TEXTS = ['profile', 'education', 'publication', 'report', 'statement'];

/**
 * Marks the owner's texts, runs `change`, and expects that exactly `expectedNames` reach the viewer.
 * A failure names the outputs that carry each unexpected text.
 */
async function expectReadableTexts(change, viewerName, expectedNames) {
  const { context, dataset } = server;
  const outputs = await collectOutputs(server, {
    marker: SHARED_MARKER,
    viewer: dataset.users[viewerName],
    async setUp() {
      const ids = await writeEveryText(context, dataset);
      await markTexts(context, dataset.users.owner.id);
      await context.db.execute(
        sql`update users set photo_id = ${PHOTO_ID} where id = ${dataset.users.owner.id}`,
      );
      await change(context, dataset.users);
      return ids;
    },
  });
  const findSources = (name) =>
    [...outputs]
      .filter(([, text]) =>
        text.replaceAll(PHOTO_ID, getMarker('profile')).includes(getMarker(name)),
      )
      .map(([source]) => source);
  const names = TEXT_NAMES.filter((name) => findSources(name).length > 0);
  const leaks = names
    .filter((name) => !expectedNames.includes(name))
    .map((name) => `${name} in ${findSources(name).join(', ')}`);

  expect(leaks).toEqual([]);
  expect(names.toSorted()).toEqual(expectedNames.toSorted());
  return findSources;
}

async function hideContent(context, { owner }) {
  const { rows } = await context.db.execute(sql`
    with targets ("targetType", "targetId", author_id) as (
      select 'task', id, owner_id from tasks
      union all select 'proposal', id, proposer_id from proposals
      union all select 'question', id, asker_id from questions
      union all select 'answer', questions.id, owner_id from questions join tasks on tasks.id = task_id
      union all select 'offering', id, owner_id from offerings
      union all select 'amendment', id, proposer_id from amendments
      union all select 'review', id, author_id from reviews
      union all select 'review_reply', id, author_id from review_replies
      union all select 'message', id, sender_id from messages)
    select * from targets where author_id = ${owner.id}`);
  for (const target of rows) {
    await hideTarget(context, target, 'Patient data.');
  }
}

/**
 * The cancellation moves after the block, which makes its reason new text. The public page goes,
 * since it has no signed-in viewer for a block to apply to.
 */
async function blockBeforeCancellation(context, blocker, blocked) {
  await blockUser(context, blocker.id, blocked.id);
  await context.db.update(tasks).set({ visibility: 'members' });
  await context.db
    .update(collaborations)
    .set({ cancelledAt: context.clock.now() })
    .where(sql`status = 'cancelled'`);
}

const UNLISTED_AUTHOR_TEXTS = {
  anonymous: [],
  unrelated: TRACK_RECORD,
  member: [...SHARED_WORK, ...CORRESPONDENCE, 'cancellation'],
  moderator: [...TRACK_RECORD, ...CASE_TEXTS, 'reply'],
};

const SCENARIOS = [
  {
    title: 'the author’s profile is hidden',
    change: (context, { owner }) =>
      hideTarget(context, { targetType: 'user', targetId: owner.id }, 'Impersonation.'),
    expectedTexts: UNLISTED_AUTHOR_TEXTS,
  },
  {
    title: 'the author is suspended',
    change: (context, { owner }) => suspendUser(context, owner.id, 'Spam.'),
    expectedTexts: UNLISTED_AUTHOR_TEXTS,
  },
  {
    title: 'everything of the author’s but the profile is hidden',
    change: hideContent,
    expectedTexts: {
      anonymous: [],
      unrelated: ['profile', 'education', 'publication'],
      member: ['profile', 'education', 'publication', 'milestone', 'cancellation'],
      moderator: CASE_TEXTS,
    },
  },
  {
    title: 'the author has deleted their account',
    change: (context, { owner }) => deleteAccount(context, owner.id),
    expectedTexts: {
      anonymous: [],
      unrelated: ['review'],
      member: SHARED_WORK,
      moderator: ['review'],
    },
  },
  {
    title: 'the author has blocked the member',
    change: (context, { owner, member }) => blockBeforeCancellation(context, owner, member),
    expectedTexts: { member: [...SHARED_WORK, ...CORRESPONDENCE] },
  },
  {
    title: 'the member has blocked the author, who then changed their profile',
    async change(context, { owner, member }) {
      await blockBeforeCancellation(context, member, owner);
      await context.db.execute(sql`update blocks set blocked_name = 'Earlier Name'`);
    },
    expectedTexts: { member: [...SHARED_WORK, ...CORRESPONDENCE] },
  },
];

test('every text column has a marker or a reason to have none', async () => {
  const markedPaths = Object.values(MARKED_TEXTS).flatMap(({ table, columns }) =>
    columns.split(' ').map((column) => `${table}.${column}`),
  );

  const unclassifiedPaths = [...(await getTextColumnTypes(server.context)).keys()].filter(
    (path) =>
      !markedPaths.includes(path) && !UNMARKED_COLUMNS.some(([pattern]) => pattern.test(path)),
  );

  expect(unclassifiedPaths).toEqual([]);
});

test('without moderation, the scan finds all but the author’s secrets, in every channel', async () => {
  const secrets = ['email', 'device', 'unreleasedReview', 'report', 'statement'];
  const expectedNames = TEXT_NAMES.filter((name) => !secrets.includes(name));

  const findSources = await expectReadableTexts(async () => {}, 'member', expectedNames);

  expect(findSources('profile')).toEqual(
    expect.arrayContaining(['getProfile', 'search', 'frames', 'emails', '/web/tasks/:id']),
  );
});

describe.each(SCENARIOS)('when $title', ({ change, expectedTexts }) => {
  test.each(Object.entries(expectedTexts))(
    'the %s user gets only the texts that stay',
    async (viewerName, expectedNames) => {
      await expectReadableTexts(change, viewerName, expectedNames);
    },
  );
});
