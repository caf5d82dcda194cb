import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';

import { expectSuccess, type StaffClient } from './testClient';

/** The month in which the test clock starts. */
export const MARCH = { from: '2026-03-01', to: '2026-03-31' };
export const APRIL = { from: '2026-04-01', to: '2026-04-30' };

/** Returns the response of `/reports/<path>`, by default for March. */
export function requestReport(client: StaffClient, path: string, query: object = {}) {
  return client.get(`/reports/${path}`, { ...MARCH, ...query });
}

export function getReport(client: StaffClient, path: string, query: object = {}) {
  return expectSuccess(requestReport(client, path, query));
}

/** Returns one figure of each row of a breakdown, by label. */
export async function getRowFigures(
  client: StaffClient,
  path: string,
  query: object,
  figure: string,
) {
  const { rows } = await getReport(client, path, query);
  return Object.fromEntries(rows.map((row) => [row.label, row[figure]]));
}

/** Returns the text of each file of an export, by name. */
export async function downloadReport(client: StaffClient, name: string, query: object = {}) {
  const zipBytes = await expectSuccess(
    requestReport(client, `${name}/export`, query).responseType('blob'),
  );
  const files = Object.entries(unzipSync(zipBytes));
  return Object.fromEntries(files.map(([path, bytes]) => [path, Buffer.from(bytes).toString()]));
}

export function parseCsv(text: string): Record<string, string>[] {
  return parse(text, { bom: true, columns: true });
}

export function parseSummary(text: string) {
  return Object.fromEntries(parseCsv(text).map((row) => [row.figure, row.value]));
}
