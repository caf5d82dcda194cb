import { strToU8, zipSync } from 'fflate';

import type { TestBusiness } from './testBusiness';
import { expectSuccess, type StaffClient } from './testClient';

type File = string | Buffer;

export function uploadFile(client: StaffClient, path: string, file: File, query: object = {}) {
  return client.request('post', path).query(query).type('application/octet-stream').send(file);
}

export function importItems(business: TestBusiness, file: File, query: object = {}) {
  return uploadFile(business.owner, '/imports/items', file, {
    branch: business.branchId,
    ...query,
  });
}

export function previewItems(business: TestBusiness, file: File, query: object = {}) {
  return expectSuccess(importItems(business, file, { dryRun: true, ...query }));
}

export function importCustomers(business: TestBusiness, file: File, query: object = {}) {
  return uploadFile(business.owner, '/imports/customers', file, query);
}

export function previewCustomers(business: TestBusiness, file: File, query: object = {}) {
  return expectSuccess(importCustomers(business, file, { dryRun: true, ...query }));
}

/** The records of `type`, sorted by name. */
export async function listByName(business: TestBusiness, type: string) {
  const records = await business.owner.pullRecords(type);
  return records.sort((first, second) => first.name.localeCompare(second.name));
}

/** Packs the XML of a sheet's rows as a workbook. Style 1 is a date format. */
export function packWorkbook(rowsXml: string): Buffer {
  const relationship = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationship}"><sheets><sheet name="Sheet1" sheetId="1" r:id="rId1"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="rId1" Type="${relationship}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  };
  const entries = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

export function buildWorkbook(rows: (string | number | { dateSerial: number })[][]): Buffer {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, columnIndex) => {
      const reference = String.fromCharCode(65 + columnIndex) + (rowIndex + 1);
      if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
      if (typeof cell === 'object')
        return `<c r="${reference}" s="1"><v>${cell.dateSerial}</v></c>`;
      return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return packWorkbook(rowsXml.join(''));
}
