// Processes a job's items sequentially, and continues after a failed item.

/** Processes all `items`, then rejects with the first error, if any. */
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
