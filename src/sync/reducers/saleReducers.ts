import { buildSale } from '@domain/sales/buildSale';
import { buildDirectCharges } from '@domain/sales/directCharges';
import { buildPackageCredits, redeemCredits } from '@domain/sales/packageCredits';
import { resolveLines } from '@domain/sales/resolveLines';

import { upsertRecord, type Reducers } from './reducer';
import { predictStockAfterSale } from './stockConsumption';

export const saleReducers = {
  'sale.complete': (view, payload, { createdAt, staffId, offlineCreated }) => {
    const branch = view.get('branch', payload.branchId);
    if (!branch || view.get('sale', payload.id)) return [];

    const lines = resolveLines(payload, {
      getItem: (id) => view.get('item', id),
      getRoom: (id) => view.get('room', id),
      getCharge: (id) => view.get('charge', id),
      getCredit: (id) => view.get('packageCredit', id),
    });
    const sale = buildSale(payload, lines, {
      cashierId: staffId,
      timeZone: branch.timeZone,
      createdAt: new Date(createdAt),
      offlineCreated,
    });

    const importedCharges = lines.flatMap(({ charge }) => charge ?? []);
    const charges = [...importedCharges, ...buildDirectCharges(sale, lines)];
    const credits = [
      ...redeemCredits(lines),
      ...buildPackageCredits(sale, (id) => view.get('item', id)?.components ?? []),
    ];
    const stockLevels = predictStockAfterSale(view, branch.id, payload.lines);
    return [
      upsertRecord('sale', sale),
      ...charges.map((charge) => upsertRecord('charge', { createdAt, ...charge, paid: true })),
      ...credits.map((credit) => upsertRecord('packageCredit', { createdAt, ...credit })),
      ...stockLevels.map((level) => upsertRecord('stock', level)),
    ];
  },
} satisfies Partial<Reducers>;
