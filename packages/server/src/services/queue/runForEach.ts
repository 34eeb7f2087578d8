// Runs a job's work item by item, so that one failing item starves no other.

/** Tries every item, then rejects if any failed, so that the job is retried. */
export async function runForEach<Item>(
  items: Item[],
  processItem: (item: Item) => Promise<void>
): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    try {
      await processItem(item);
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}
