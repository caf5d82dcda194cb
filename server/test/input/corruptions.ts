import type { FieldPath } from '../support/operations';
import { getRequestSchemas } from '../support/operations/openApi';

/** One field of a valid request, and the value that replaces it. Undefined removes the field. */
export interface Corruption {
  path: FieldPath;
  value: unknown;
}

const WRONG_TYPES = [undefined, null, true, -1, 'text', [], { constructor: 1 }];

export const ODD_TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '\\u0000',
  '𝒜🐶\u202e\ufeffİß',
  '<script>alert(1)</script>',
  'a\r\nb',
  `'"; -- %_\\`,
  '$1 $name $$ :name ?',
  '__proto__',
];

const ODD_NUMBERS = [0, 0.001, 0.0005, 1e-7, 2 ** 31, 1e12, 2 ** 53, 1e21, 1e308, -1e308];

const ODD_VALUES_BY_FORMAT = {
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF', 'a\0b'],
  date: ['2026-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31', '2026-3-1'],
  'date-time': [
    '2026-02-30T10:00',
    '2026-03-16T24:00',
    '1900-01-01T00:00',
    '2199-12-31T23:59',
    '2026-02-30T10:00:00Z',
    '0000-01-01T00:00:00Z',
    '1900-01-01T00:00:00+23:59',
    '2199-12-31T23:59:59.999999999-23:59',
  ],
};

function listOddValues(schema): unknown[] {
  if (schema.enum) return [...schema.enum, 'constructor'];
  if (schema.format in ODD_VALUES_BY_FORMAT) return ODD_VALUES_BY_FORMAT[schema.format];

  const { type, minimum = 0, maximum = 1e15, maxLength = 5_000 } = schema;
  const types = [type].flat();
  if (types.includes('number') || types.includes('integer')) {
    return [...ODD_NUMBERS, minimum - 1, minimum, maximum, maximum + 1];
  }
  if (types.includes('string')) {
    return [...ODD_TEXTS, '犬'.repeat(Math.min(maxLength, 1_000)), 'a'.repeat(maxLength + 1)];
  }
  return [];
}

function listFieldCorruptions(schema, path: FieldPath, validValue): Corruption[] {
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (alternatives) {
    return alternatives.flatMap((option) => listFieldCorruptions(option, path, validValue));
  }

  const values = [...WRONG_TYPES, ...listOddValues(schema)];
  if (Array.isArray(validValue)) values.push([...validValue, ...validValue]);
  const itemCorruptions = schema.items
    ? listFieldCorruptions(schema.items, [...path, 0], validValue?.[0])
    : [];
  return [
    ...values.map((value) => ({ path, value })),
    ...itemCorruptions,
    ...listPropertyCorruptions(schema.properties ?? {}, path, validValue),
  ];
}

function listPropertyCorruptions(properties: object, path: FieldPath, validValue): Corruption[] {
  return Object.entries(properties).flatMap(([name, schema]) =>
    listFieldCorruptions(schema, [...path, name], validValue?.[name]),
  );
}

/** Truncates the file, and replaces each of its comma-separated cells. */
function listFileCorruptions(file: Buffer): Corruption[] {
  const truncatedFiles = [0, 1, 12, 20, file.length - 1].map((length) => file.subarray(0, length));
  const cells = file.toString('latin1').split(',');
  const editedFiles = [...ODD_TEXTS, ...ODD_NUMBERS, 'a'.repeat(20_001)].flatMap((value) =>
    cells.map((_, index) => Buffer.from(cells.with(index, String(value)).join(','))),
  );
  return [...truncatedFiles, ...editedFiles].map((value) => ({ path: ['body'], value }));
}

function listBodyCorruptions({ body, mutation }, validRequest): Corruption[] {
  if (mutation) return listFieldCorruptions(mutation, ['mutation'], validRequest.mutation);
  if (Buffer.isBuffer(validRequest.body)) return listFileCorruptions(validRequest.body);
  return body ? listFieldCorruptions(body, ['body'], validRequest.body) : [];
}

/** Derives from openapi.json every corruption of one field, optional fields included. */
export function listCorruptions(operation: string, validRequest): Corruption[] {
  const schemas = getRequestSchemas(operation);
  return [
    ...listPropertyCorruptions(schemas.params, ['params'], validRequest.params),
    ...listPropertyCorruptions(schemas.query, ['query'], validRequest.query),
    ...listBodyCorruptions(schemas, validRequest),
  ];
}
