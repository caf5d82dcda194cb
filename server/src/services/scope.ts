import type { Model, ModelStatic, WhereOptions } from 'sequelize';

import { toBusinessDate } from '../domain/dates';
import { ForbiddenError, NotFoundError, ValidationError } from '../domain/errors';
import { Branch } from '../models/Branch';
import type { Actor, ActorBranch, ReadContext } from './context';

// Every id that a client sends passes through this file: another business's id answers 404,
// and a branch in which the actor does not work answers 403.

type OwnedRow = Model & { businessId: string; branchId?: string | null };

export function getBranchIds(actor: Actor): string[] {
  return actor.branches.map((branch) => branch.id);
}

export async function getBranch(context: ReadContext, branchId: string): Promise<ActorBranch> {
  const { actor, transaction } = context;
  const branch = actor.branches.find((candidate) => candidate.id === branchId);
  if (branch) return branch;

  const matchCount = await Branch.count({
    where: { id: branchId, businessId: actor.businessId },
    transaction,
  });
  if (matchCount === 0) throw new NotFoundError('Branch', branchId);
  throw new ForbiddenError(
    'branch_denied',
    `staff ${actor.staffId} does not work in branch ${branchId}`,
    { branchId },
  );
}

/** For online writes that start something new in a branch. */
export async function getActiveBranch(
  context: ReadContext,
  branchId: string,
): Promise<ActorBranch> {
  const branch = await getBranch(context, branchId);
  if (!branch.active) {
    throw new ValidationError('branch_inactive', `branch ${branchId} is deactivated`, {
      name: branch.name,
    });
  }
  return branch;
}

/** Resolves a `branch` query parameter: an id, or `all` for every branch that the actor may see. */
export async function resolveBranches(
  context: ReadContext,
  branch: string,
): Promise<ActorBranch[]> {
  return branch === 'all' ? context.actor.branches : [await getBranch(context, branch)];
}

export async function getBusinessDate(
  context: ReadContext,
  branchId: string,
  instant: Date,
): Promise<string> {
  const branch = await getBranch(context, branchId);
  return toBusinessDate(instant, branch.timeZone);
}

/** Returns null when the actor's business has no such row. */
export async function findOwnedRow<Row extends OwnedRow>(
  context: ReadContext,
  model: ModelStatic<Row>,
  id: string,
): Promise<Row | null> {
  const where: WhereOptions = { id, businessId: context.actor.businessId };
  const row = await model.findOne({ where, transaction: context.transaction });
  if (row?.branchId) await getBranch(context, row.branchId);
  return row;
}

export async function getOwnedRow<Row extends OwnedRow>(
  context: ReadContext,
  model: ModelStatic<Row>,
  id: string,
): Promise<Row> {
  const row = await findOwnedRow(context, model, id);
  if (!row) throw new NotFoundError(model.name, id);
  return row;
}

/** Loads many rows in one query and returns the function that looks one up by id. */
export async function loadOwnedRows<Row extends OwnedRow & { id: string }>(
  context: ReadContext,
  model: ModelStatic<Row>,
  ids: readonly string[],
): Promise<(id: string) => Row> {
  const where: WhereOptions = { id: [...new Set(ids)], businessId: context.actor.businessId };
  const rows =
    ids.length > 0 ? await model.findAll({ where, transaction: context.transaction }) : [];
  for (const row of rows) {
    if (row.branchId) await getBranch(context, row.branchId);
  }

  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const getRow = (id: string): Row => {
    const row = rowsById.get(id);
    if (!row) throw new NotFoundError(model.name, id);
    return row;
  };
  ids.forEach(getRow);
  return getRow;
}
