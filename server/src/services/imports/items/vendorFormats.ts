import type { ItemField, Vendor } from '../../../domain/imports/importFields';
import { normalizeHeader } from '../sheet/columns';

export interface VendorFormat {
  vendor: Vendor;
  /** A file of this vendor has each of these headers. */
  signature: string[];
  /** Finds a location's name in a header. */
  locationPattern?: RegExp;
  /** Identifies a product, of whose variants only the first has the name and category. */
  handleHeaders: string[];
  optionHeaders: string[];
  /** The option of a product that has no variants. */
  defaultOption?: string;
  /** The first of a field's headers that has a value in a row supplies it. */
  getHeaders(location: string): Partial<Record<ItemField, string[]>>;
  cleanCategory?(category: string): string;
}

const OPTION_HEADERS = ['Option 1 value', 'Option 2 value', 'Option 3 value'];

const SHOPIFY: Omit<VendorFormat, 'signature'> = {
  vendor: 'shopify',
  handleHeaders: ['Handle', 'URL handle'],
  optionHeaders: OPTION_HEADERS,
  defaultOption: 'Default Title',
  getHeaders: () => ({
    name: ['Title'],
    price: ['Variant Price', 'Price'],
    cost: ['Cost per item'],
    qty: ['Variant Inventory Qty', 'Inventory quantity'],
    sku: ['Variant SKU', 'SKU'],
    barcode: ['Variant Barcode', 'Barcode'],
    category: ['Type'],
    archived: ['Status'],
  }),
};

const VENDOR_FORMATS: VendorFormat[] = [
  {
    vendor: 'loyverse',
    signature: ['Handle', 'Name', 'Sold by weight'],
    locationPattern: /^(?:price|in[\s_]*stock)[\s_]*\[(.+)\]$/i,
    handleHeaders: ['Handle'],
    optionHeaders: OPTION_HEADERS,
    getHeaders: (location) => ({
      name: ['Name'],
      price: [`Price [${location}]`, 'Default price'],
      cost: ['Cost'],
      qty: [`In stock [${location}]`],
      minQty: [`Low stock [${location}]`],
      sku: ['SKU'],
      barcode: ['Barcode'],
      category: ['Category'],
    }),
  },
  {
    vendor: 'square',
    signature: ['Token', 'Item Name', 'Variation Name'],
    locationPattern: /^current[\s_]*quantity[\s_]*(.+)$/i,
    handleHeaders: ['Token'],
    optionHeaders: ['Variation Name'],
    defaultOption: 'Regular',
    getHeaders: (location) => ({
      name: ['Item Name'],
      price: [`Price ${location}`, 'Price'],
      cost: ['Default Unit Cost'],
      qty: [`New Quantity ${location}`, `Current Quantity ${location}`],
      minQty: [`Stock Alert Count ${location}`],
      sku: ['SKU'],
      barcode: ['GTIN'],
      category: ['Reporting Category', 'Category', 'Categories'],
      archived: ['Archived'],
    }),
    // "Food > Dry (P4UDVM47WMBWY7UAJDOH7XYZ), New" lists two categories; the first is "Dry".
    cleanCategory: (category) =>
      category
        .replace(/, .*$/s, '')
        .replace(/^.* > /s, '')
        .replace(/ \([A-Z0-9]{24}\)$/, ''),
  },
  { ...SHOPIFY, signature: ['Handle', 'Title', 'Variant Price'] },
  { ...SHOPIFY, signature: ['URL handle', 'Title', 'Price'] },
];

export function findVendorFormat(headers: readonly string[]): VendorFormat | undefined {
  const keys = new Set(headers.map(normalizeHeader));
  return VENDOR_FORMATS.find(({ signature }) =>
    signature.every((header) => keys.has(normalizeHeader(header))),
  );
}

export function listLocations(format: VendorFormat, headers: readonly string[]): string[] {
  const locations = headers.flatMap((header) => format.locationPattern?.exec(header)?.[1] ?? []);
  return [...new Set(locations)];
}
