import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { client, ok, refusal } from '../testing/client';
import { startTestServer } from '../testing/server';
import { createUniversity } from '../testing/university';

const server = await startTestServer();
const u = await createUniversity(server, { A: { students: ['a'] } });
const block = await u.enter();
await u.startCode(block);
const description = ok(await server.anonymous.get('/openapi.json'));
const tokens = {
  staffToken: u.teacher.token,
  studentToken: server.student(u.id('a')).token,
  adminToken: server.admin.token,
};

const operations = Object.entries(description.paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [method, path, operation]),
  )
  .filter(([, path]) => path !== '/auth/logout');

const realId = fc.constantFrom(block.id, u.id('A'), u.id('a'), randomUUID(), randomUUID());
const awkwardText = fc.constantFrom(
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  "'; --",
  '%',
  '{"a"}',
  '\\',
  '__proto__',
  'x'.repeat(5000),
);
const awkwardDay = fc.constantFrom('0000-01-01', '1900-01-01', '2999-12-31', '9999-12-31', '2027-02-30');
const awkward = fc.oneof(
  awkwardText,
  awkwardDay,
  fc
    .tuple(awkwardDay, fc.constantFrom('T00:00:00+23:59', 'T23:59:59.999999999-23:59'))
    .map((parts) => parts.join('')),
  fc.constantFrom(null, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308),
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);
const FORMATS = {
  date: fc.constantFrom('2027-03-08', '2027-03-09'),
  'date-time': fc.constantFrom('2027-03-08T12:00:00Z', '2027-03-09T12:00:00-03:00'),
  uuid: fc.uuid(),
  uri: fc.constantFrom('https://example.edu/', `${server.url}/demo/portal`),
};

/** Values that mostly follow a schema, so that requests get past validation with one awkward part in them. */
function nearly(schema) {
  if (schema.$ref) return nearly(description.components.schemas[schema.$ref.split('/').at(-1)]);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(nearly));
  const byType = {
    object: () =>
      fc.record(
        Object.fromEntries(Object.entries(schema.properties ?? {}).map(([key, part]) => [key, nearly(part)])),
      ),
    array: () => fc.array(nearly(schema.items), { maxLength: 3 }),
    string: () => FORMATS[schema.format] ?? realId,
    boolean: () => fc.boolean(),
  };
  const fitting = schema.enum ? fc.constantFrom(...schema.enum) : (byType[schema.type]?.() ?? fc.nat(9));
  return fc.oneof({ arbitrary: fitting, weight: 6 }, { arbitrary: awkward, weight: 1 });
}

const inAddress = (value) =>
  encodeURIComponent(String(JSON.stringify(value)).replace(/^"|"$/g, '').replaceAll('\\u0000', '\0')) || '-';

test.each(operations)('%s %s never fails on bad input', async (method, path, operation) => {
  const caller = client(server.url, tokens[Object.keys(operation.security[0] ?? {})[0]]);
  const parameters = operation.parameters ?? [];
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const malformed = fc.constantFrom('{', '[]', 'null', `{"a":"${'x'.repeat(1_100_000)}"}`);
  const property = fc.asyncProperty(
    fc.tuple(...parameters.map(({ schema }) => nearly(schema))),
    bodySchema
      ? fc.oneof({ arbitrary: nearly(bodySchema), weight: 9 }, { arbitrary: malformed, weight: 1 })
      : fc.constant(undefined),
    async (values, body) => {
      const address = parameters.reduce(
        (url, { name, in: place }, index) =>
          place === 'path'
            ? url.replace(`{${name}}`, inAddress(values[index]))
            : `${url}&${name}=${inAddress(values[index])}`,
        `${path}?`,
      );
      const reply = await caller[method](address, body);
      expect(reply.status, reply.text).toBeLessThan(500);
      if (reply.status >= 400)
        expect(reply.body).toMatchObject({ reason: expect.any(String), message: expect.any(String) });
    },
  );
  await fc.assert(property, { seed: 3, numRuns: bodySchema ? 60 : 15, endOnFailure: true });
});

test.each(operations.filter(([, , { security }]) => security.length > 0))(
  '%s %s needs its token',
  async (method, path) => {
    expect(refusal(await server.anonymous[method](path.replace('{id}', block.id)))).toBe(
      '401 unauthenticated',
    );
  },
);

test('a broken address, an oversized body and a strange encoding each get a refusal', async () => {
  expect(refusal(await u.teacher.get('/blocks/%E0%A4%A'))).toBe('400 invalid');
  expect(refusal(await u.teacher.get('/blocks/%E0%A4%A/live'))).toBe('400 invalid');
  expect(refusal(await u.checkIn('a', 'x'.repeat(2_000_000)))).toBe('413 too_large');
  for (const headers of [
    { 'content-type': 'application/json; charset=ebcdic' },
    { 'content-type': 'application/json', 'content-encoding': 'gzip' },
  ]) {
    expect((await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body: '{}' })).status).toBe(
      400,
    );
  }
});
