import { inspect } from 'node:util';

import { describe, expect, it } from 'vitest';

import { operations } from '../access/operations.js';
import {
  getInvalidJsonValues,
  getInvalidValues,
  getUnusualValues,
  resolveSchema,
  type Schema,
} from './support/schemaValues.js';
import {
  createValidRequest,
  getInputSchemas,
  getMediaType,
  sendApiRequest,
  type ApiRequest,
} from './support/validRequests.js';

interface Field {
  keys: string[];
  name: string;
  schema: Schema;
  validValue: unknown;
}

const MALFORMED_BODIES = [
  '',
  '{"a":',
  '{"a":1,}',
  '\0',
  '1e999',
  `${'['.repeat(30_000)}${']'.repeat(30_000)}`,
  Buffer.from([0xff, 0xfe, 0x7b]),
];

/** Lists the fields at every depth, with the first item of each array. */
function listFields(
  schemaByName: Record<string, Schema>,
  values: object,
  parentKeys: string[] = [],
): Field[] {
  return Object.entries(schemaByName).flatMap(([name, unresolvedSchema]) => {
    const schema = resolveSchema(unresolvedSchema);
    const keys = [...parentKeys, name];
    const childSchemas = schema.items ? { 0: schema.items } : (schema.properties ?? {});
    return [
      { keys, name, schema, validValue: values[name] },
      ...listFields(childSchemas, values[name], keys),
    ];
  });
}

function replaceValue(container: object, [key, ...childKeys]: string[], value: unknown): object {
  const childValue = childKeys.length > 0 ? replaceValue(container[key], childKeys, value) : value;
  return Object.assign(Array.isArray(container) ? [] : {}, container, { [key]: childValue });
}

async function sendWithValue(request: ApiRequest, { keys }: Field, value: unknown) {
  const status = await sendApiRequest({
    ...request,
    values: replaceValue(request.values, keys, value),
  });
  return { field: keys.join('.'), value: inspect(value).slice(0, 60), status };
}

const operationsWithInput = operations.filter(
  (operation) => Object.keys(getInputSchemas(operation)).length > 0,
);

describe.each(operationsWithInput)('$name', (operation) => {
  it('accepts the request that the other tests modify', async () => {
    const status = await sendApiRequest(await createValidRequest(operation));

    // The sample sign-in code and passcode are well-formed but wrong, which is 422.
    expect(status).toBeOneOf([200, 201, 204, 422]);
  });

  it('answers an invalid value in any field with 400', async () => {
    const request = await createValidRequest(operation);
    const results = [];

    for (const field of listFields(request.schemaByName, request.values)) {
      const isJson = field.keys[0] === 'requestBody' && request.mediaType === 'application/json';
      const values = [
        ...getInvalidValues(field.name, field.schema, field.validValue),
        ...(isJson ? getInvalidJsonValues(field.schema) : []),
      ];
      for (const value of values) {
        results.push(await sendWithValue(request, field, value));
      }
    }

    expect(results.filter(({ status }) => status !== 400)).toEqual([]);
  });

  it('answers no boundary or omitted value with a server error', async () => {
    let request = await createValidRequest(operation);
    const results = [];

    for (const field of listFields(request.schemaByName, request.values)) {
      for (const value of [
        undefined,
        ...getUnusualValues(field.name, field.schema, field.validValue),
      ]) {
        const result = await sendWithValue(request, field, value);
        results.push(result);
        // A repeat of a state change would return before its write.
        if (result.status === 200 && operation.method === 'POST') {
          request = await createValidRequest(operation);
        }
      }
    }

    expect(results.filter(({ status }) => status >= 500)).toEqual([]);
  });
});

it.each(operations.filter(getMediaType))(
  '$name answers a malformed body with 400',
  async (operation) => {
    const request = await createValidRequest(operation);

    const statuses = await Promise.all(
      MALFORMED_BODIES.map((body) => sendApiRequest(request, body)),
    );

    expect(statuses).toEqual(MALFORMED_BODIES.map(() => 400));
  },
);

it.each(operations.filter((operation) => getMediaType(operation) === 'application/json'))(
  '$name answers a body of over 64 KB with 413',
  async (operation) => {
    const request = await createValidRequest(operation);
    const body = JSON.stringify(request.values.requestBody).padEnd(64 * 1024 + 1);

    expect(await sendApiRequest(request, body)).toBe(413);
  },
);
