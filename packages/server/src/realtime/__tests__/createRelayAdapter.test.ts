import { Server } from 'socket.io';
import { describe, expect, inject, it, onTestFinished, vi } from 'vitest';
import { createTestDatabase } from '../../__tests__/support/testDatabase';
import { createLogger } from '../../config/logger';
import { createPool } from '../../db/database';
import { createRelayAdapter } from '../createRelayAdapter';

describe('the relay adapter', () => {
  it('holds one connection after losing one during LISTEN', async () => {
    const database = await createTestDatabase(inject('templateUrl'));
    const pool = createPool(database.url, vi.fn());
    const lostClient = await pool.connect();
    vi.spyOn(pool, 'connect').mockResolvedValueOnce(lostClient);
    lostClient.connection.stream.destroy();
    const onListening = vi.fn();

    const { sockets } = new Server({
      adapter: createRelayAdapter(pool, createLogger('silent'), onListening),
    });
    onTestFinished(async () => {
      await sockets.adapter.close();
      await pool.end();
    });

    await expect.poll(() => onListening.mock.calls.length).toBeGreaterThan(1);
    await expect.poll(() => pool.totalCount - pool.idleCount).toBe(1);
  });
});
