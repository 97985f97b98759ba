import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../testServer.ts';
import { runScenario, scenarioArbitrary, type ScenarioResult } from './runScenario.ts';

// A longer run: MODEL_RUN_COUNT=200 MODEL_SEED=7 npx vitest run test/model --reporter=verbose
const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 5);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 30_000;

const server = setUpTestServer();

function sumCounts(entries: [name: string, count: number][]): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const [name, count] of entries) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
}

test(
  'the server keeps its invariants when random commands run concurrently',
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async ({ annotate }) => {
    const results: ScenarioResult[] = [];

    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (steps) => {
        results.push(await runScenario(server, steps));
      }),
      // The seed fixes the choices but not the order within a step, so shrinking is unreliable.
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );

    const commandResults = results.flatMap((result) => result.commandResults);
    const successCounts = sumCounts(
      commandResults.map(({ name, status }) => [name, Number(status < 300)]),
    );
    const stateCounts = sumCounts(results.flatMap((result) => Object.entries(result.stateCounts)));
    await annotate(
      JSON.stringify({ commandCount: commandResults.length, successCounts, stateCounts }),
    );
    expect(Object.keys(stateCounts).filter((name) => stateCounts[name] === 0)).toEqual([]);
  },
);
