import { sendDownload } from '../http/download';
import type { ControllerRequest } from '../http/route';
import type {
  CustomerImport,
  ImportQuery,
  ItemExportQuery,
  ItemImport,
  ItemImportQuery,
} from '../schemas/importSchemas';
import { CUSTOMER_HEADERS } from '../services/imports/customers/customerHeaders';
import { exportCustomers } from '../services/imports/customers/exportCustomers';
import { importCustomers, previewCustomers } from '../services/imports/customers/importCustomers';
import { exportItems } from '../services/imports/items/exportItems';
import { importItems, previewItems } from '../services/imports/items/importItems';
import { ITEM_HEADERS } from '../services/imports/items/itemHeaders';
import { readTable } from '../services/imports/sheet/table';
import { getBranch } from '../services/scope';
import { runReadTransaction, runWriteTransaction } from '../services/transactions';

// A file is parsed before the transaction starts, so that parsing does not hold the business lock.

export async function importItemFile({
  context,
  query,
  body,
}: ControllerRequest<{ query: ItemImportQuery; body: Buffer }>): Promise<ItemImport> {
  const table = await readTable(body, ITEM_HEADERS, query.encoding);
  return query.dryRun
    ? runReadTransaction(context, (readContext) => previewItems(readContext, table, query))
    : runWriteTransaction(context, (writeContext) => importItems(writeContext, table, query));
}

export async function importCustomerFile({
  context,
  query,
  body,
}: ControllerRequest<{ query: ImportQuery; body: Buffer }>): Promise<CustomerImport> {
  const table = await readTable(body, CUSTOMER_HEADERS, query.encoding);
  return query.dryRun
    ? runReadTransaction(context, (readContext) => previewCustomers(readContext, table, query))
    : runWriteTransaction(context, (writeContext) => importCustomers(writeContext, table, query));
}

export function downloadItems({
  context,
  query,
  response,
}: ControllerRequest<{ query: ItemExportQuery }>): Promise<void> {
  return runReadTransaction(context, async (readContext) => {
    const branch = await getBranch(readContext, query.branch);
    const fileName = `pawtally-catalog-${branch.code}.csv`;
    await sendDownload(response, fileName, exportItems(readContext, branch.id));
  });
}

export function downloadCustomers({ context, response }: ControllerRequest): Promise<void> {
  return runReadTransaction(context, (readContext) =>
    sendDownload(response, 'pawtally-customers.csv', exportCustomers(readContext)),
  );
}
