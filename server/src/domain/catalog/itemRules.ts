import type { Department, ItemType, LineType, ServiceCategory } from '../enums';
import type { Permission } from '../permissions';

export const DEFAULT_DURATION_MIN = 30;

/** The type that the components of a package or compound must have. */
export const COMPONENT_TYPES: Partial<Record<ItemType, ItemType>> = {
  package: 'service',
  compound: 'drug',
};

const SERVICE_DEPARTMENTS: Record<ServiceCategory, Department> = {
  groom: 'grooming',
  hotel: 'hotel',
  clinic: 'clinic',
  other: 'other',
};

/** A compound has no stock of its own: selling it consumes its ingredients. */
export function isStockedType(type: LineType): boolean {
  return type === 'product' || type === 'drug';
}

/** Returns the permission needed to create or edit an item of `type`. */
export function getItemPermission(type: ItemType): Permission {
  return type === 'service' || type === 'package' ? 'manageBusiness' : 'manageStock';
}

/** A package takes the department of its highest-priced component; the first one wins ties. */
export function deriveDepartment(
  item: { type: ItemType; serviceCategory: ServiceCategory | null },
  components: readonly { price: number; department: Department }[] = [],
): Department {
  switch (item.type) {
    case 'product':
      return 'shop';
    case 'drug':
    case 'compound':
      return 'clinic';
    case 'service':
      return SERVICE_DEPARTMENTS[item.serviceCategory ?? 'other'];
    case 'package': {
      const [highestPriced] = [...components].sort((a, b) => b.price - a.price);
      return highestPriced?.department ?? 'other';
    }
  }
}
