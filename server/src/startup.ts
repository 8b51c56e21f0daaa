/** A failure that the operator can fix; its message is one line that says how. */
export class StartupError extends Error {}

/** Runs a command-line entry point, and prints a StartupError without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
