import type { ItemType, ServiceCategory } from '../../../domain/enums';

export interface StoredItem {
  id: string;
  type: ItemType;
  name: string;
  sku: string;
  barcode: string;
  category: string;
  unit: string;
  price: number;
  cost: number;
  serviceCategory: ServiceCategory | null;
  durationMin: number | null;
  archived: boolean;
  qty: number;
  minQty: number;
  /** False until the item has a movement in the branch. */
  isTracked: boolean;
}

/** The items of `$businessId`, with their stock in `$branchId`. */
export const STORED_ITEMS_SQL = `
  SELECT items.id, type, name, sku, barcode, category, unit, price, cost, archived,
         service_category AS "serviceCategory", duration_min AS "durationMin",
         COALESCE(levels.qty, 0) AS qty, COALESCE(levels.min_qty, 0) AS "minQty",
         EXISTS (
           SELECT FROM stock_movements WHERE item_id = items.id AND branch_id = $branchId
         ) AS "isTracked"
  FROM items
  LEFT JOIN stock_levels levels ON levels.item_id = items.id AND levels.branch_id = $branchId
  WHERE items.business_id = $businessId
  ORDER BY type <> 'product', type, name, items.id`;
