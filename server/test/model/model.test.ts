import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../testServer.ts';
import { runScenario, scenarioArbitrary, type ScenarioResult } from './runScenario.ts';

// A longer run: MODEL_RUN_COUNT=200 MODEL_SEED=7 npx vitest run test/model --reporter=verbose
const MIN_RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 5);
const SEED = Number(process.env.MODEL_SEED ?? 1);
// The states that a run reaches depend on the interleaving, so runs are added until all are reached.
const MAX_RUN_COUNT = MIN_RUN_COUNT + 25;
const TIMEOUT_PER_RUN_MS = 30_000;

const server = setUpTestServer();

function sumCounts(entries: [name: string, occurrenceCount: number][]): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const [name, occurrenceCount] of entries) {
    totals[name] = (totals[name] ?? 0) + occurrenceCount;
  }
  return totals;
}

function sumStateCounts(results: ScenarioResult[]): Record<string, number> {
  return sumCounts(results.flatMap((result) => Object.entries(result.stateCounts)));
}

function listUnreachedStates(results: ScenarioResult[]): string[] {
  return Object.entries(sumStateCounts(results))
    .filter(([, occurrenceCount]) => occurrenceCount === 0)
    .map(([name]) => name);
}

function formatSummary(results: ScenarioResult[]): string {
  const commandResults = results.flatMap((result) => result.commandResults);
  return JSON.stringify({
    runCount: results.length,
    commandCount: commandResults.length,
    successCounts: sumCounts(
      commandResults.map(({ name, status }) => [name, Number(status < 300)]),
    ),
    stateCounts: sumStateCounts(results),
  });
}

test(
  'the server keeps its invariants when random commands run concurrently',
  { timeout: MAX_RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async ({ annotate }) => {
    const results: ScenarioResult[] = [];

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (steps) => {
        if (results.length < MIN_RUN_COUNT || listUnreachedStates(results).length > 0) {
          results.push(await runScenario(server, steps));
        }
      }),
      // The seed fixes the choices but not the order within a step, so shrinking is unreliable.
      { seed: SEED, numRuns: MAX_RUN_COUNT, endOnFailure: true },
    );

    await annotate(formatSummary(results));
    expect(listUnreachedStates(results)).toEqual([]);
  },
);
