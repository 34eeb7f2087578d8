// StartupError, a configuration error whose message names the cause and the fix.

export class StartupError extends Error {}

/** Runs an entry point, printing a StartupError without its stack trace. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
