import { buildRequest, OPERATIONS, removeVariant, sendRequest } from '../support/operations';
import { DOCUMENTED_OPERATIONS } from '../support/operations/openApi';
import { createScenario } from '../support/operations/scenario';
import { addStaff, createTestBusiness, createTestUser } from '../support/testBusiness';
import { ACCESS_TABLE } from './accessTable';

const ALLOWED = 'allowed';
const ALL_SWITCHES_ON = { viewSalesReports: true, exportMarketing: true };
const ALL_SWITCHES_OFF = { giveDiscounts: false, recordExpenses: false };

let scenario;
let branchStaff;
let otherBranchStaff;
let otherOwner;

function addCashier(permissionOverrides, fields = {}) {
  return addStaff(scenario.business, 'cashier', { permissionOverrides, ...fields });
}

beforeAll(async () => {
  scenario = await createScenario();
  const { business, owner, cashier, doctor, groomer, inventory } = scenario;
  const trustedCashier = await addCashier(ALL_SWITCHES_ON);
  const restrictedCashier = await addCashier(ALL_SWITCHES_OFF);
  branchStaff = { owner, cashier, trustedCashier, restrictedCashier, doctor, groomer, inventory };
  const otherBranch = { branchIds: [scenario.secondBranchId] };
  otherBranchStaff = {
    trustedCashier: await addCashier(ALL_SWITCHES_ON, otherBranch),
    doctor: await addStaff(business, 'doctor', otherBranch),
    groomer: await addStaff(business, 'groomer', otherBranch),
    inventory: await addStaff(business, 'inventory', otherBranch),
  };
  otherOwner = (await createTestBusiness()).owner;
});

/** Returns each caller with the outcome that the row promises them. */
async function listExpectations([, allowedCallers, scope, refusalStatus = 403]) {
  const getOutcome = (name, status = refusalStatus) =>
    allowedCallers.includes(name) ? ALLOWED : status;
  const { user, token } = await createTestUser();
  const expectations = [
    { name: 'visitor', caller: {}, outcome: getOutcome('visitor', 401) },
    { name: 'user', caller: { token, userId: user.id }, outcome: getOutcome('user') },
    ...Object.entries(branchStaff).map(([name, caller]) => ({
      name,
      caller,
      outcome: getOutcome(name),
    })),
  ];
  if (scope === 'caller') return expectations;

  return [
    ...expectations,
    ...Object.entries(otherBranchStaff)
      .filter(([name]) => allowedCallers.includes(name))
      .map(([name, caller]) => ({
        name: `${name} of another branch`,
        caller,
        outcome: scope === 'branch' ? 403 : ALLOWED,
      })),
    { name: 'owner of another business', caller: otherOwner, outcome: 404 },
  ];
}

it('has a row for every route and mutation type in openapi.json', () => {
  const coveredOperations = new Set(ACCESS_TABLE.map(([operation]) => removeVariant(operation)));

  expect([...coveredOperations].sort()).toEqual([...DOCUMENTED_OPERATIONS].sort());
});

it('has a row for every variant of a request', () => {
  expect(ACCESS_TABLE.map(([operation]) => operation).sort()).toEqual([...OPERATIONS].sort());
});

it.each(ACCESS_TABLE.map((row) => [row[0], row]))(
  '%s is open to exactly the listed callers',
  async (operation, row) => {
    const expectations = await listExpectations(row);
    const isCallerSpecific = row[2] === 'caller';

    const outcomes = {};
    let unusedRequest = null;
    for (const { name, caller } of expectations) {
      const request = unusedRequest ?? (await buildRequest(operation, scenario, caller));
      const { ok, status } = await sendRequest(operation, caller, request);
      outcomes[name] = ok ? ALLOWED : status;
      unusedRequest = ok || isCallerSpecific ? null : request;
    }

    expect(outcomes).toEqual(
      Object.fromEntries(expectations.map(({ name, outcome }) => [name, outcome])),
    );
  },
);
