/** A failure that the operator can correct. It is printed without a stack trace. */
export class StartupError extends Error {}

export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

/** Calls `stop` once, on the first SIGINT or SIGTERM, and then exits. */
export function stopOnSignal(stop: () => Promise<void>): void {
  const signalReceived = new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
  void signalReceived.then(stop).then(() => process.exit(0));
}
