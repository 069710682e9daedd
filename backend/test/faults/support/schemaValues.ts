import { randomUUID } from 'node:crypto';

import openApiDocument from '../../../openapi.json' with { type: 'json' };

export interface Schema {
  $ref?: string;
  anyOf?: Schema[];
  type?: string | string[];
  format?: string;
  pattern?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  maxItems?: number;
  items?: Schema;
  properties?: Record<string, Schema>;
}

const COMPONENT_SCHEMAS: Record<string, Schema> = openApiDocument.components.schemas;

function encodeCursor(timestamp: string, id: string) {
  return Buffer.from(`${timestamp} ${id}`).toString('base64url');
}

/** Keyed by a field's format or, where it has none, by its name. */
const INVALID_STRINGS: Record<string, string[]> = {
  uuid: ['42', `${randomUUID()}0`, "' or 1=1"],
  date: ['2026-02-30', '0000-01-01', '9999-12-31', 'infinity'],
  'date-time': ['2026-02-30T00:00:00Z', '0000-01-01T00:00:00Z', '2026-06-10T00:00:00+99:00', 'now'],
  timeZone: ['Mars/Olympus', 'UTC+99', ''],
  cursor: [
    encodeCursor('0000-01-01T00:00:00Z', randomUUID()),
    encodeCursor('2026-06-10T00:00:00Z', '\0'),
  ],
};

const UNUSUAL_STRINGS: Record<string, string[]> = {
  uuid: [randomUUID().toUpperCase(), '00000000-0000-0000-0000-000000000000'],
  date: ['1970-01-01', '2199-12-31', '2028-02-29'],
  'date-time': ['1970-01-01T00:00:00Z', '2199-12-31T23:59:59.999999999+23:59'],
  'idn-email': ["o'brien+jobs@example.com", 'иван@пример.example', '..@-.example'],
  timeZone: ['+05:30', 'Pacific/Kiritimati', 'etc/gmt+12', 'EST5EDT', 'SystemV/AST4', 'Factory'],
  cursor: [encodeCursor('1970-01-01T00:00:00Z', randomUUID())],
};

/** Follows a reference, and takes the first member of a union. */
export function resolveSchema(schema: Schema): Schema {
  const componentName = schema.$ref?.split('/').at(-1);
  const resolved = componentName ? COMPONENT_SCHEMAS[componentName] : (schema.anyOf?.[0] ?? schema);
  return { ...resolved, type: [resolved.type].flat()[0] };
}

/** Values that the field must refuse. A field with no documented bound must still have one. */
export function getInvalidValues(name: string, schema: Schema, validValue: unknown): unknown[] {
  switch (schema.type) {
    case 'string':
      return [
        'NUL \0 character',
        'x'.repeat((schema.maxLength ?? 10_000) + 1),
        ...(INVALID_STRINGS[schema.format ?? name] ?? []),
      ];
    case 'integer':
      return [1.5, 2 ** 31, ...getInvalidValues(name, { ...schema, type: 'number' }, validValue)];
    case 'number':
      return [(schema.minimum ?? -1e9) - 1, (schema.maximum ?? 1e9) + 1, Number.MAX_VALUE, 'NaN'];
    case 'array':
      return [
        'text',
        [null],
        Array((schema.maxItems ?? 1000) + 1)
          .fill(validValue)
          .flat(),
      ];
    default:
      return ['text', null, []];
  }
}

/** Invalid values that only JSON can express. */
export function getInvalidJsonValues({ type }: Schema): unknown[] {
  return type === 'object' ? [42] : [{ length: 1 }, [[]], 'unpaired \ud800 surrogate'];
}

/** Values at the edges of what the field may accept. */
export function getUnusualValues(name: string, schema: Schema, validValue: unknown): unknown[] {
  if (schema.enum) {
    return schema.enum;
  }
  switch (schema.type) {
    case 'string':
      return (
        UNUSUAL_STRINGS[schema.format ?? name] ?? [
          ' ',
          '𠮷'.repeat(schema.maxLength ?? 1),
          `'";--\\u0000 {NULL,} %_ $1\r\n\u202e`,
        ]
      );
    case 'integer':
    case 'number':
      return [schema.minimum, schema.maximum, Number.MIN_VALUE];
    case 'array':
      return [[], Array(schema.maxItems).fill(validValue).flat()];
    default:
      return [{}, false];
  }
}
