import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { OPENAPI_FILE_PATH, renderOpenApiDocument } from '../../dev/openapi-document.ts';
import { buildFlashcard } from '../support/flashcards.ts';
import { startTestServer } from '../support/test-server.ts';
import { createUser } from '../support/users.ts';

const server = await startTestServer();
const { api } = await createUser(server);

describe('responses', () => {
  it('reports health without a token', async () => {
    expect((await server.api.get('/health')).body).toEqual({ status: 'ok' });
  });

  it('compresses a large body', async () => {
    const { headers } = await api.get('/exams/nursing/item-index').set('Accept-Encoding', 'gzip');

    expect(headers['content-encoding']).toBe('gzip');
  });

  it('sets security headers', async () => {
    expect((await api.get('/me')).headers).toMatchObject({ 'x-content-type-options': 'nosniff' });
  });

  it('forbids caching', async () => {
    expect((await api.get('/me')).headers).toMatchObject({ 'cache-control': 'no-store' });
  });

  it('allows no cross-origin request', async () => {
    const { headers } = await api.get('/me').set('Origin', 'http://127.0.0.1:5173');

    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('has no dev route', async () => {
    expect(await api.post('/dev/users').send({ email: 'bea@example.com' })).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });
});

describe('malformed input', () => {
  it.each([
    ['bad_request', 400, 'application/json', '{"displayName":'],
    ['payload_too_large', 413, 'application/json', JSON.stringify('a'.repeat(1_048_576))],
    ['unsupported_media_type', 415, 'application/xml', '<user/>'],
    ['validation_failed', 422, 'application/json', '[]'],
  ])('gets %s with status %i', async (code, status, contentType, body) => {
    expect(await api.patch('/me').type(contentType).send(body)).toMatchObject({
      status,
      body: { code },
    });
  });

  it('refuses deeply nested JSON', async () => {
    const body = `{"displayName":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

    expect(await api.patch('/me').type('json').send(body)).toHaveProperty('status', 422);
  });

  it.each([
    ['NUL', 'a\0b'],
    ['a lone surrogate', 'a\ud83d'],
  ])('refuses text with %s', async (_description, displayName) => {
    const { body } = await api.patch('/me').send({ displayName }).expect(422);

    expect(body.issues).toMatchObject([{ path: 'displayName', code: 'invalid_character' }]);
  });

  it.each([
    '/sessions/not-a-uuid',
    '/exams/%00',
    '/progress?cursor=-1',
    '/progress?cursor=9999999999',
    '/items/lookup?ids=a,b',
    '/items/next?examId=nursing&localDate=0000-01-01',
    '/items/next?examId=nursing&localDate=2027-02-30',
  ])('refuses GET %s', async path => {
    expect(await api.get(path)).toHaveProperty('status', 422);
  });
});

describe('the log', () => {
  it('omits the query string', async () => {
    await api.get('/exams').query({ search: 'private-text' });

    expect(server.logLines.join()).toContain('/exams');
    expect(server.logLines.join()).not.toContain('private-text');
  });

  it('omits the parameters of a failed query', async () => {
    await server.database.execute('alter table flashcards add check (false)');

    const { body } = await api
      .put(`/flashcards/${randomUUID()}`)
      .send(buildFlashcard({ back: 'Give\n at private-text' }));

    expect(body).toEqual({ code: 'internal_error', message: 'Internal server error' });
    expect(server.logLines.join()).toContain('"sqlState":"23514"');
    expect(server.logLines.join()).not.toContain('private-text');
  });
});

it('openapi.json is up to date', async () => {
  expect(await readFile(OPENAPI_FILE_PATH, 'utf8')).toBe(await renderOpenApiDocument());
});
