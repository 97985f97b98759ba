import { and, not } from 'drizzle-orm';
import * as fc from 'fast-check';
import { expect, vi } from 'vitest';
import { users } from '../../src/db/schema/index.ts';
import { runDailyJobs } from '../../src/jobs/scheduledJobs.ts';
import { MINUTE_MS } from '../../src/utils/time.ts';
import { clearDatabase } from '../databases.ts';
import { createUser } from '../factories.ts';
import { createModerator } from '../moderationFactories.ts';
import type { TestServer } from '../testServer.ts';
import type { Command } from './command.ts';
import { COMMANDS } from './commands.ts';
import {
  assertAcknowledgedWritesAreStored,
  assertDatabaseInvariants,
  assertReviewsAreBlind,
  REVIEW_WINDOW_MS,
} from './invariants.ts';
import { getUser, readTargets, type Model, type Targets } from './model.ts';
import { countReachedStates } from './reachedStates.ts';
import { assertAgreedValuesWereSeen } from './seenValues.ts';

/** Few users, so that simultaneous commands often touch the same rows. */
const ACTIVE_USER_COUNT = 4;
const STEP_COUNT = 50;
const MAX_COMMANDS_PER_STEP = 6;

const indexArbitrary = fc.noBias(fc.nat(99_999));

// A choice is resolved against the rows that exist when its step starts. Most commands are therefore
// valid at that moment, and are refused only if another command of the step gets there first.
const choiceArbitrary = fc.record({
  commandIndex: indexArbitrary,
  targetIndex: indexArbitrary,
  variant: indexArbitrary,
  // A double tap.
  sendCount: fc.noBias(fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 2)),
});

/** A list of steps. The commands of one step run at once. */
export const scenarioArbitrary = fc.noBias(
  fc.array(fc.array(choiceArbitrary, { minLength: 1, maxLength: MAX_COMMANDS_PER_STEP }), {
    minLength: STEP_COUNT,
    maxLength: STEP_COUNT,
  }),
);

type Choice = typeof choiceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface CommandResult {
  name: string;
  status: number;
  description: string;
}

export interface ScenarioResult {
  commandResults: CommandResult[];
  stateCounts: Record<string, number>;
}

/** Replaces the users who were hidden, suspended or deleted. */
async function addMissingUsers({ server, usersById }: Model): Promise<void> {
  const activeCount = await server.context.db.$count(
    users,
    and(users.isListed, not(users.isModerator)),
  );
  for (let index = activeCount; index < ACTIVE_USER_COUNT; index += 1) {
    server.clock.advance(MINUTE_MS);
    const user = await createUser(server.context, { displayName: `User ${usersById.size}` });
    usersById.set(user.id, user);
  }
}

function runChoice(model: Model, targets: Targets, choice: Choice): Promise<CommandResult>[] {
  const weightedCommands = Object.entries<Command>(COMMANDS)
    .filter(([, command]) => targets[command.targetKind].length > 0)
    .flatMap((entry) => Array<typeof entry>(entry[1].weight).fill(entry));
  const [name, command] = weightedCommands[choice.commandIndex % weightedCommands.length]!;
  const candidates = targets[command.targetKind];
  const target = candidates[choice.targetIndex % candidates.length]!;
  const user = getUser(model, target.userId);
  const otherUser = getUser(model, target.otherUserId);

  return Array.from({ length: choice.sendCount }, async () => {
    const { status } = await command.run({
      ...target,
      model,
      user: model.server.as(user),
      otherUser: model.server.as(otherUser),
      variant: choice.variant,
    });
    const description = `${name}(${target.id}, ${user.displayName}, ${otherUser.displayName}) ${status}`;
    return { name, status, description };
  });
}

/** Runs `steps` on an empty database and asserts the invariants after each one. */
export async function runScenario(server: TestServer, steps: Choice[][]): Promise<ScenarioResult> {
  await clearDatabase(server.context);
  server.clock.freeze('2030-06-01T12:00:00Z');
  // The server logs every failed request, frame and job, and so every deadlock.
  using logError = vi.spyOn(server.context.logger, 'error');
  const model: Model = {
    server,
    moderator: await createModerator(server.context),
    usersById: new Map(),
    reviews: [],
    messageIds: new Set(),
    seenValueKeys: new Set(),
  };
  const stepResults: CommandResult[][] = [];
  let blindReviewCheckCount = 0;

  try {
    for (const choices of steps) {
      server.clock.advance(MINUTE_MS);
      await addMissingUsers(model);
      const targets = await readTargets(model);
      const results = await Promise.all(
        choices.flatMap((choice) => runChoice(model, targets, choice)),
      );
      stepResults.push(results);

      expect(results.filter(({ status }) => status >= 500)).toEqual([]);
      expect(logError).not.toHaveBeenCalled();
      await assertDatabaseInvariants(model);
      await assertAgreedValuesWereSeen(model);
      blindReviewCheckCount += await assertReviewsAreBlind(model);
    }
    // The second pass ends every review window.
    for (const durationMs of [0, REVIEW_WINDOW_MS]) {
      server.clock.advance(durationMs);
      await runDailyJobs(server.context);
      await assertDatabaseInvariants(model);
      await assertAcknowledgedWritesAreStored(model);
    }
  } catch (cause) {
    const history = stepResults.map((results, index) =>
      [`step ${index}`, ...results.map(({ description }) => description)].join('\n  '),
    );
    throw new Error(`the scenario failed after these steps:\n${history.join('\n')}`, { cause });
  }
  return {
    commandResults: stepResults.flat(),
    stateCounts: { ...(await countReachedStates(model)), blindReview: blindReviewCheckCount },
  };
}
