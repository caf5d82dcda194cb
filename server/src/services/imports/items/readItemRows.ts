import type { ItemType, ServiceCategory } from '../../../domain/enums';
import { LIMITS } from '../../../domain/limits';
import { toMajorUnits, toMinorUnits } from '../../../domain/money';
import type { Business } from '../../../models/Business';
import type { CellReader } from '../CellReader';
import type { SheetRow } from '../sheet/sheetRows';
import type { SourceField } from './convertVendorTable';

const MINUTES_PER_DAY = 24 * 60;
const QTY_RULES = { max: LIMITS.qty, maxDecimals: 6 };

const TYPE_NAMES: Record<ItemType, string[]> = {
  product: ['produk', 'barang'],
  service: ['layanan', 'jasa'],
  package: ['paket'],
  drug: ['obat'],
  compound: ['racikan'],
};
const SERVICE_CATEGORY_NAMES: Record<ServiceCategory, string[]> = {
  groom: ['grooming'],
  hotel: [],
  clinic: ['klinik'],
  other: ['lainnya'],
};

/** An undefined value is an empty cell. */
export interface ItemRow extends SheetRow {
  id?: string;
  handle?: string;
  type?: ItemType;
  qty?: number;
  minQty?: number;
  values: {
    name: string;
    price?: number;
    cost?: number;
    sku?: string;
    barcode?: string;
    category?: string;
    unit?: string;
    archived?: boolean;
  };
  serviceValues: { serviceCategory?: ServiceCategory; durationMin?: number };
}

function listCurrencySymbols(currency: string): string[] {
  const symbols = (['symbol', 'narrowSymbol'] as const).flatMap((currencyDisplay) =>
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
      .formatToParts(0)
      .filter((part) => part.type === 'currency')
      .map((part) => part.value),
  );
  // A symbol made of letters is also written as an abbreviation: "Rp. 5.000".
  return [currency, ...symbols].flatMap((symbol) =>
    /[a-z]$/.test(symbol) ? [`${symbol}.`, symbol] : [symbol],
  );
}

function readName(reader: CellReader<SourceField>, row: SheetRow): string {
  if (reader.isEmpty(row, 'name')) reader.report(row, 'name', 'required');
  const parts = [reader.readText(row, 'name'), reader.readText(row, 'variant')];
  const name = parts.filter(Boolean).join(' - ');
  if (name.length > LIMITS.nameLength) reader.report(row, 'name', 'too_long');
  return name;
}

export function readItemRows(
  reader: CellReader<SourceField>,
  rows: readonly SheetRow[],
  { currency, currencyExponent }: Business,
): ItemRow[] {
  const amountRules = {
    max: toMajorUnits(LIMITS.amount, currencyExponent),
    units: listCurrencySymbols(currency),
  };

  return rows.map((row) => {
    reader.checkRow(row);
    const name = readName(reader, row);
    const price = reader.readNumber(row, 'price', {
      ...amountRules,
      maxDecimals: currencyExponent,
    });
    // An average cost often has a fraction of a minor unit, so it is rounded rather than refused.
    const cost = reader.readNumber(row, 'cost', amountRules);
    const duration = reader.readNumber(row, 'durationMin', {
      max: MINUTES_PER_DAY,
      maxDecimals: 0,
    });

    return {
      ...row,
      id: reader.readText(row, 'id')?.toLowerCase(),
      handle: reader.readText(row, 'handle', LIMITS.noteLength),
      type: reader.readChoice(row, 'type', TYPE_NAMES),
      qty: reader.readNumber(row, 'qty', { ...QTY_RULES, allowNegative: true })?.toNumber(),
      minQty: reader.readNumber(row, 'minQty', { ...QTY_RULES, maxDecimals: 3 })?.toNumber(),
      values: {
        name,
        price: price && toMinorUnits(price, currencyExponent),
        cost: cost && toMinorUnits(cost, currencyExponent),
        sku: reader.readCode(row, 'sku'),
        barcode: reader.readCode(row, 'barcode'),
        category: reader.readText(row, 'category'),
        unit: reader.readText(row, 'unit'),
        archived: reader.readBoolean(row, 'archived'),
      },
      serviceValues: {
        serviceCategory: reader.readChoice(row, 'serviceCategory', SERVICE_CATEGORY_NAMES),
        durationMin: duration?.toNumber() || undefined,
      },
    };
  });
}
