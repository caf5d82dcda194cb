import { inspect, isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { LEDGER_CHECKS } from '../../src/domain/reports/definitions';
import { takeSnapshot } from '../support/databaseSnapshot';
import { buildRequest, OPERATIONS, replaceField, sendRequest } from '../support/operations';
import { createScenario } from '../support/operations/scenario';
import { getReport } from '../support/reportFixtures';
import { listCorruptions } from './corruptions';

// For a longer run: FUZZ_SEED=7 FUZZ_CASE_COUNT=1000 npx jest test/input/badInput
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const CASES_PER_OPERATION = Number(process.env.FUZZ_CASE_COUNT ?? 5);

jest.setTimeout(60_000 + CASES_PER_OPERATION * 1_000);

let scenario;

beforeAll(async () => {
  scenario = await createScenario();
});

function sampleCorruptions(operation: string, validRequest) {
  const corruptions = listCorruptions(operation, validRequest);
  const length = Math.min(CASES_PER_OPERATION, corruptions.length);
  const subsets = fc.shuffledSubarray(corruptions, { minLength: length, maxLength: length });
  return fc.sample(subsets, { seed: SEED + OPERATIONS.indexOf(operation), numRuns: 1 })[0];
}

async function prepareRequest(operation: string) {
  const request = await buildRequest(operation, scenario);
  return { request, snapshot: await takeSnapshot(scenario.business.id) };
}

it('detects a write by comparing snapshots', async () => {
  const { request, snapshot } = await prepareRequest('customer.update');

  await sendRequest('customer.update', scenario.owner, request);

  expect(await takeSnapshot(scenario.business.id)).not.toEqual(snapshot);
});

it.each(OPERATIONS)(
  '%s accepts a corrupt field or refuses it without a write',
  async (operation) => {
    let { request, snapshot } = await prepareRequest(operation);

    const faults = [];
    for (const { path, value } of sampleCorruptions(operation, request)) {
      const response = await sendRequest(
        operation,
        scenario.owner,
        replaceField(request, path, value),
      );
      const description = `${path.join('.')} = ${inspect(value, { maxStringLength: 40 })}`;
      if (response.serverError) faults.push(`${description}: status ${response.status}`);
      if (operation.startsWith('GET')) continue;

      if (response.ok) {
        ({ request, snapshot } = await prepareRequest(operation));
      } else if (!isDeepStrictEqual(await takeSnapshot(scenario.business.id), snapshot)) {
        faults.push(`${description}: wrote despite status ${response.status}`);
      }
    }

    expect(faults).toEqual([]);
  },
);

describe('after the corrupt requests that were accepted', () => {
  it('answers every read', async () => {
    const failedReads = [];
    for (const operation of OPERATIONS.filter((name) => name.startsWith('GET'))) {
      const request = await buildRequest(operation, scenario);
      if (!(await sendRequest(operation, scenario.owner, request)).ok) failedReads.push(operation);
    }

    expect(failedReads).toEqual([]);
  });

  it('has ledgers that reconcile', async () => {
    const { checks } = await getReport(scenario.owner, 'reconciliation');

    const ledgerChecks = checks.filter(({ name }) => LEDGER_CHECKS.includes(name));
    expect(ledgerChecks.map(({ failureCount }) => failureCount)).toEqual([0, 0, 0, 0, 0]);
  });
});
