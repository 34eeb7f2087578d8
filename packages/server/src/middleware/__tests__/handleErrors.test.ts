import { describe, expect, it, vi } from 'vitest';
import { CITY_CENTER } from '../../__tests__/support/factories';
import { reserveClosedPort } from '../../__tests__/support/loopback';
import { dependencies, requestAs } from '../../__tests__/support/testServer';
import { createPool } from '../../db/database';

/** Sends GET /geocode with reverseGeocode replaced by `runService`. */
function fetchWithService(runService) {
  vi.spyOn(dependencies.gazetteer, 'reverseGeocode').mockImplementation(
    runService
  );
  return requestAs().get('/geocode').query(CITY_CENTER);
}

describe('a malformed request', () => {
  it.each([
    ['truncated JSON', {}, '{"email":'],
    ['deeply nested JSON', {}, '['.repeat(15_000) + ']'.repeat(15_000)],
    ['a body that is not JSON', { 'Content-Type': 'text/plain' }, 'hello'],
    [
      'an unknown charset',
      { 'Content-Type': 'application/json; charset=x' },
      '{}',
    ],
    ['an unknown encoding', { 'Content-Encoding': 'rar' }, '{}'],
    ['invalid gzip data', { 'Content-Encoding': 'gzip' }, '{}'],
  ])('fails validation for %s', async (_name, headers, body) => {
    const response = await requestAs()
      .post('/auth/codes')
      .type('json')
      .set(headers)
      .send(body);

    expect(response.body.error.code).toBe('validation_failed');
  });

  it('fails validation for invalid percent-encoding in the path', async () => {
    const response = await requestAs().get('/posts/%E0%A4');

    expect(response.body.error.code).toBe('validation_failed');
  });
});

describe('a failing service', () => {
  it('responds to a TypeError with 500 and a generic message', async () => {
    const response = await fetchWithService(() => {
      throw new TypeError('secret detail');
    });

    expect(response.status).toBe(500);
    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'Internal server error' },
    });
  });

  it.each([
    ['deadlock_detected', 503],
    ['disk_full', 503],
    ['query_canceled', 503],
    ['read_only_sql_transaction', 503],
    ['unique_violation', 500],
    ['syntax_error', 500],
  ])('responds to the database error %s with %i', async (condition, status) => {
    const response = await fetchWithService(() =>
      dependencies.pool.query(`do $$ begin raise ${condition}; end $$`)
    );

    expect(response.status).toBe(status);
  });

  it('responds to ECONNREFUSED from the database with 503', async () => {
    const databaseUrl = `postgres://app@127.0.0.1:${await reserveClosedPort()}`;

    const response = await fetchWithService(() =>
      createPool(databaseUrl, vi.fn()).query('select 1')
    );

    expect(response.status).toBe(503);
  });
});
