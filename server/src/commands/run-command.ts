/** A failure prints one plain line and ends the process. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    // A refused connection is an AggregateError with an empty message.
    const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
    console.error(cause instanceof Error ? cause.message : cause);
    process.exit(1);
  }
}
