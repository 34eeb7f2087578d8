// Limits how many requests, uploads or sockets one client has open at a time.
// The counts are per process, because they protect this process's memory.

import { ApiError } from '../errors/ApiError';

interface ConcurrencyLimit {
  /**
   * Throws `rate_limited` if `clientKey` has no free slot. Returns the function
   * that releases the slot.
   */
  acquireSlot(clientKey: string): () => void;
  /** Holds a slot of `clientKey` while `runTask` runs. */
  runInSlot<Result>(
    clientKey: string,
    runTask: () => Promise<Result>
  ): Promise<Result>;
}

export function createConcurrencyLimit(
  slotCount: number,
  description: string
): ConcurrencyLimit {
  const usedSlotCounts = new Map<string, number>();

  function releaseSlot(clientKey: string): void {
    const usedSlotCount = usedSlotCounts.get(clientKey) ?? 0;
    if (usedSlotCount > 1) usedSlotCounts.set(clientKey, usedSlotCount - 1);
    else usedSlotCounts.delete(clientKey);
  }

  function acquireSlot(clientKey: string): () => void {
    const usedSlotCount = usedSlotCounts.get(clientKey) ?? 0;
    if (usedSlotCount >= slotCount) {
      throw new ApiError(
        'rate_limited',
        `The limit is ${slotCount} concurrent ${description}`,
        { retryAfterSeconds: 1 }
      );
    }
    usedSlotCounts.set(clientKey, usedSlotCount + 1);
    return () => releaseSlot(clientKey);
  }

  return {
    acquireSlot,
    async runInSlot(clientKey, runTask) {
      acquireSlot(clientKey);
      try {
        return await runTask();
      } finally {
        releaseSlot(clientKey);
      }
    },
  };
}
