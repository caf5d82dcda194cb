import { subMinutes } from 'date-fns';
import { Op } from 'sequelize';

import { addDaysToDate } from '../../src/domain/dates';
import { Sale } from '../../src/models/Sale';
import { updateItems } from '../../src/services/catalog/updateItems';
import { markSaleReviewed } from '../../src/services/sales/saleCorrections';
import { getItem } from './demoCatalog';
import type { Demo, DemoBranch } from './demoTypes';
import { sellItem } from './simulateSales';

// What the Owner finds waiting for a decision.

async function reviewFlaggedSales({ simulation, owner }: Demo): Promise<void> {
  const context = simulation.getContext(owner);
  const sales = await Sale.findAll({
    attributes: ['id'],
    where: { businessId: context.business.id, flags: { [Op.ne]: [] } },
    transaction: context.transaction,
  });
  for (const { id } of sales) await markSaleReviewed(context, id);
}

/** The counter has not pulled the new price yet, so the sale is flagged. */
async function sellAtReplacedPrice(demo: Demo, branch: DemoBranch): Promise<void> {
  const item = getItem(demo.items, 'Rope toy');
  const price = item.price + 3_000;
  await updateItems(demo.simulation.getContext(demo.owner), [{ id: item.id, price }]);
  await sellItem(demo, branch, item.name);
  item.price = price;
}

/** Books tomorrow's last grooming twice; the second was saved without a connection. */
async function createDoubleBooking({ simulation, items }: Demo, branch: DemoBranch): Promise<void> {
  const tomorrow = addDaysToDate(simulation.today, 1);
  for (const [index, pet] of branch.pets.slice(10, 12).entries()) {
    const booking = {
      id: simulation.random.nextId(),
      type: 'groom' as const,
      branchId: branch.id,
      petId: pet.id,
      serviceId: getItem(items, 'Bath and dry').id,
      staffId: branch.groomer.actor.staffId,
      roomId: null,
      start: `${tomorrow}T17:30`,
      end: `${tomorrow}T18:30`,
      note: '',
    };
    await simulation.pushMutation(branch.cashier, 'booking.create', booking, {
      offlineCreated: index > 0,
    });
  }
}

export function scheduleExceptions(demo: Demo, branch: DemoBranch): void {
  demo.simulation.scheduleAt(subMinutes(demo.simulation.endTime, 30), async () => {
    await reviewFlaggedSales(demo);
    await sellAtReplacedPrice(demo, branch);
    await createDoubleBooking(demo, branch);
  });
}
