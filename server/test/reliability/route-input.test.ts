import { describe, expect, it } from 'vitest';
import { listOperations, type Operation } from '../../dev/list-operations.ts';
import { apiErrorSchema } from '../../src/common/api-error.ts';
import { MAX_FILE_BYTES } from '../../src/editor/spreadsheets/limits.ts';
import { startTestServer } from '../support/test-server.ts';
import { createSamples, sendSample } from './sample-requests.ts';
import { listVariants, type ReplacementLister } from './sample-variants.ts';

const BOUNDARY_NUMBERS = [null, 0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 5e-324];
const BOUNDARY_TEXTS = [
  undefined,
  '',
  '__proto__',
  `'"\\%_{$1`,
  '00000000-0000-0000-0000-000000000000',
];
const BOUNDARY_DATES = ['0000-01-01', '1970-01-01', '2027-02-30', '2999-12-31'];
const DATE_PATTERN = /^\d{4}-\d\d-\d\d/;

const server = await startTestServer();
const { owner, samples } = await createSamples(server);

const operations = listOperations().filter(
  ({ parameters, bodyMediaType }) => parameters.length > 0 || bodyMediaType,
);
const jsonOperations = operations.filter(
  ({ bodyMediaType }) => bodyMediaType === 'application/json',
);
const fileOperations = operations.filter(
  ({ bodyMediaType }) => bodyMediaType === 'multipart/form-data',
);

const listMalformedValues: ReplacementLister = ({ keys }) =>
  keys[0] === 'body' ? ['a\0b', 'a\ud83d', [[]]] : ['a\0b'];

const listOversizedValues: ReplacementLister = ({ keys, value }) => {
  if (keys[0] !== 'body') return ['a'.repeat(5_000)];
  return Array.isArray(value) ? [Array(25_000).fill(value[0])] : ['a'.repeat(200_000)];
};

const listBoundaryValues: ReplacementLister = ({ value }) => {
  if (Array.isArray(value)) return [[], [value[0], value[0]], 1e308];
  if (typeof value !== 'string') return BOUNDARY_NUMBERS;
  if (!DATE_PATTERN.test(value)) return BOUNDARY_TEXTS;
  return BOUNDARY_DATES.map(date => value.replace(DATE_PATTERN, date));
};

/** Sends every variant, and returns those that were not refused with a 4xx and a cause. */
async function listUnrefusedVariants(operation: Operation, listReplacements: ReplacementLister) {
  const unrefusedVariants = [];
  for (const variant of listVariants(samples[operation.operationId] ?? {}, listReplacements)) {
    const { status, clientError, body } = await sendSample(owner.api, operation, variant.sample);
    const isRefused = clientError && apiErrorSchema.safeParse(body).success;
    if (!isRefused) unrefusedVariants.push({ description: variant.description, status });
  }
  return unrefusedVariants;
}

function startRequestWithoutBody(operation: Operation) {
  return sendSample(owner.api, operation, { ...samples[operation.operationId], body: undefined });
}

describe.each(operations)('$operationId', operation => {
  it('has a sample with every parameter, and with a body if it takes JSON', () => {
    const { path, query, body } = samples[operation.operationId] ?? {};
    const parameters = operation.parameters.filter(parameter => parameter.in !== 'header');

    expect(Object.keys({ ...path, ...query }).sort()).toEqual(
      parameters.map(({ name }) => name).sort(),
    );
    expect(body !== undefined).toBe(jsonOperations.includes(operation));
  });

  it('has a sample that passes validation', async () => {
    const { status } = await sendSample(owner.api, operation, samples[operation.operationId]);

    expect(status).toBeOneOf([200, 204, 400, 404]);
  });

  it('refuses a malformed value in any field', async () => {
    expect(await listUnrefusedVariants(operation, listMalformedValues)).toEqual([]);
  });

  it('refuses an oversized value in any field', async () => {
    expect(await listUnrefusedVariants(operation, listOversizedValues)).toEqual([]);
  });

  it('accepts or refuses a boundary value in any field, without a server error', async () => {
    const variants = await listUnrefusedVariants(operation, listBoundaryValues);

    expect(variants.filter(({ status }) => status >= 300)).toEqual([]);
  });
});

describe.each(jsonOperations)('the JSON body of $operationId', operation => {
  it.each([
    ['is truncated', 400, 'bad_request', 'application/json', '{"id":'],
    ['is empty', 400, 'bad_request', 'application/json', ''],
    ['is XML', 415, 'unsupported_media_type', 'application/xml', '<id/>'],
    ['is null', 422, 'validation_failed', 'application/json', 'null'],
    ['is an array', 422, 'validation_failed', 'application/json', '[]'],
  ])('is refused when it %s', async (_description, status, code, mediaType, text) => {
    const response = await startRequestWithoutBody(operation).type(mediaType).send(text);

    expect(response).toMatchObject({ status, body: { code } });
  });

  it('is refused unread when its declared length is 100 MB', async () => {
    const response = await startRequestWithoutBody(operation)
      .type('json')
      .set('Content-Length', '100000000');

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});

describe.each(fileOperations)('the file of $operationId', operation => {
  it('is refused when the multipart body is truncated', async () => {
    const response = await startRequestWithoutBody(operation)
      .type('multipart/form-data; boundary=a')
      .send('--a\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\na,b');

    expect(response).toMatchObject({ status: 400, body: { code: 'bad_request' } });
  });

  it('is refused above the size limit', async () => {
    const file = Buffer.alloc(MAX_FILE_BYTES + 1);

    const response = await startRequestWithoutBody(operation).attach('file', file, 'items.csv');

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});

it('a path with invalid percent-encoding gets 400 with a cause', async () => {
  expect(await owner.api.get('/exams/%ff')).toMatchObject({
    status: 400,
    body: { code: 'bad_request' },
  });
});

it('a URL above the header limit gets 431 with a cause', async () => {
  expect(await owner.api.get('/items').query({ search: 'a'.repeat(20_000) })).toMatchObject({
    status: 431,
    body: { message: 'Exceeded maximum allowed HTTP header size' },
  });
});
