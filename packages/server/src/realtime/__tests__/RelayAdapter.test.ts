import { once } from 'node:events';
import { describe, expect, inject, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase } from '../../__tests__/support/testDatabase';
import { createLogger } from '../../config/logger';
import { createPool } from '../../db/database';
import { createSocketServer } from '../socketServer';

async function createTestPool() {
  const database = await createTestDatabase(inject('templateUrl'));
  const pool = createPool(database.url, vi.fn());
  onTestFinished(() => pool.end());
  return pool;
}

/** Resolves with the main namespace of a new server, once its relay listens. */
async function startRelay(pool) {
  const logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const namespace = createSocketServer(pool, logger).of('/');
  onTestFinished(() => namespace.adapter.close());
  await expect.poll(() => logLines.join()).toContain('relay is listening');
  return namespace;
}

describe('RelayAdapter', () => {
  it.each([
    ['quotes, backslashes and line separators', '0 "{a,b}" \\ \n \u2028 \0'],
    ['40,000 bytes of emoji', '🌮'.repeat(10_000)],
  ])('relays a message of %s unchanged', async (_name, text) => {
    const pool = await createTestPool();
    const sender = await startRelay(pool);
    const message = once(await startRelay(pool), 'text');

    sender.serverSideEmit('text', text);

    expect(await message).toEqual([text]);
  });

  it('does not interleave concurrent messages of several chunks', async () => {
    const pool = await createTestPool();
    const sender = await startRelay(pool);
    const receivedTexts = [];
    (await startRelay(pool)).on('text', text => receivedTexts.push(text));
    const texts = [...'abcdefghijklmnop'].map(letter => letter.repeat(50_000));

    for (const text of texts) sender.serverSideEmit('text', text);

    await expect.poll(() => receivedTexts.toSorted()).toEqual(texts);
  });

  it('holds one connection after losing one during LISTEN', async () => {
    const pool = await createTestPool();
    pool.once('acquire', client => client.connection.stream.destroy());

    await startRelay(pool);

    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
  });
});
