import { selectRow, selectRows } from '../../src/database/queries';
import type { CashAccount } from '../../src/domain/enums';
import { recordPayout } from '../../src/services/cash/cashEntryService';
import { reviewShift } from '../../src/services/cash/shiftService';
import { addDaysToDate } from '../../src/domain/dates';
import type { Demo, DemoBranch } from './demoTypes';

const DRAWER_FLOAT = 500_000;

/** For the whole business; each branch pays its share. */
const MONTHLY_COSTS = {
  Rent: 13_000_000,
  Salaries: 27_000_000,
  Utilities: 3_600_000,
  Marketing: 1_500_000,
  'Tax payments': 9_000_000,
  'Owner drawings': 10_000_000,
};

function addEntry(
  demo: Demo,
  branch: DemoBranch,
  entry: { category: string; account: CashAccount; amount: number; note?: string },
): Promise<void> {
  const { simulation } = demo;
  const author = entry.account === 'cash' ? branch.cashier : demo.owner;
  const categoryId = demo.categoryIds.get(entry.category) ?? '';
  return simulation.pushMutation(author, 'cashEntry.create', {
    ...entry,
    id: simulation.random.nextId(),
    branchId: branch.id,
    categoryId,
    shiftId: branch.shiftId,
  });
}

async function getBalance(
  { simulation, owner }: Demo,
  branch: DemoBranch,
  account: 'cash' | 'ewallet',
): Promise<number> {
  const { balance } = await selectRow<{ balance: number }>(
    simulation.getContext(owner),
    `SELECT coalesce(sum(amount), 0) AS balance
     FROM (
       SELECT net_amount AS amount FROM payments WHERE branch_id = $branchId AND method = $account
       UNION ALL
       SELECT amount FROM cash_entries WHERE branch_id = $branchId AND account = $account
     ) AS flows`,
    { branchId: branch.id, account },
  );
  return account === 'cash' ? balance + branch.drawerDifference : balance;
}

/** Moves the e-wallet balance, and the cash above the float, to the bank. */
export async function depositTakings(demo: Demo, branch: DemoBranch): Promise<void> {
  const { simulation, owner } = demo;
  for (const account of ['cash', 'ewallet'] as const) {
    const surplus = (await getBalance(demo, branch, account)) - DRAWER_FLOAT;
    const amount = Math.floor(surplus / 100_000) * 100_000;
    if (amount <= 0) continue;
    await simulation.pushMutation(owner, 'cashEntry.transfer', {
      id: simulation.random.nextId(),
      branchId: branch.id,
      account,
      toAccount: 'bank',
      amount,
      shiftId: branch.shiftId,
    });
  }
}

export async function addOpeningBalances(
  { simulation, owner }: Demo,
  branch: DemoBranch,
): Promise<void> {
  const balances = [
    { account: 'cash', amount: DRAWER_FLOAT },
    { account: 'bank', amount: 80_000_000 * branch.salesShare },
  ] as const;
  for (const balance of balances) {
    await simulation.pushMutation(owner, 'cashEntry.addOpeningBalance', {
      ...balance,
      id: simulation.random.nextId(),
      branchId: branch.id,
    });
  }
}

export async function openShift(demo: Demo, branch: DemoBranch): Promise<void> {
  const { simulation } = demo;
  const { random } = simulation;
  branch.shiftId = random.nextId();
  await simulation.pushMutation(branch.cashier, 'shift.open', {
    id: branch.shiftId,
    branchId: branch.id,
    openingCash: await getBalance(demo, branch, 'cash'),
  });

  if (random.nextBoolean(0.2)) {
    const expense = random.pickOne([
      { category: 'Supplies', note: 'Cleaning supplies' },
      { category: 'Transport', note: 'Courier' },
    ]);
    await addEntry(demo, branch, {
      ...expense,
      account: 'cash',
      amount: random.nextInteger(4, 24) * 5_000,
    });
  }
}

export async function closeShift(demo: Demo, branch: DemoBranch): Promise<void> {
  const { simulation, owner } = demo;
  const { shiftId } = branch;
  if (!shiftId) return;

  // Yesterday's first drawer is always short, so that Home has one to show.
  const isUnreviewed =
    branch === demo.branches[0] && addDaysToDate(simulation.getDate(), 1) === simulation.today;
  const difference = isUnreviewed ? -50_000 : pickDrawerDifference(demo);

  branch.drawerDifference += difference;
  branch.shiftId = null;
  await simulation.pushMutation(branch.cashier, 'shift.close', {
    id: shiftId,
    countedCash: await getBalance(demo, branch, 'cash'),
  });
  if (difference !== 0 && !isUnreviewed) await reviewShift(simulation.getContext(owner), shiftId);
}

function pickDrawerDifference({ simulation: { random } }: Demo): number {
  return random.nextBoolean(0.06) ? random.pickOne([-50_000, -20_000, -10_000, 5_000]) : 0;
}

export async function payMonthlyCosts(demo: Demo, branch: DemoBranch): Promise<void> {
  for (const [category, amount] of Object.entries(MONTHLY_COSTS)) {
    await addEntry(demo, branch, {
      category,
      account: 'bank',
      amount: Math.round(amount * branch.salesShare),
    });
  }
  await addEntry(demo, branch, {
    category: 'Other income',
    account: 'bank',
    amount: 400_000,
    note: 'Shelf display fee',
  });
}

/** Pays each doctor's fees of the previous month. */
export async function payDoctors({ simulation, owner }: Demo, branch: DemoBranch): Promise<void> {
  const context = simulation.getContext(owner);
  const payouts = await selectRows<{ doctorId: string; amount: number }>(
    context,
    `SELECT doctor_id AS "doctorId", sum(amount) AS amount
     FROM fee_entries
     WHERE branch_id = $branchId
       AND date_trunc('month', business_date) = date_trunc('month', $date::date - interval '1 month')
     GROUP BY doctor_id
     HAVING sum(amount) > 0
     ORDER BY amount`,
    { branchId: branch.id, date: simulation.getDate() },
  );
  for (const payout of payouts) {
    await recordPayout(context, {
      ...payout,
      id: simulation.random.nextId(),
      branchId: branch.id,
      account: 'bank',
    });
  }
}
