/** Runs an entry point. A failure prints one line and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: Error) => {
    console.error(error.message || error.name);
    process.exit(1);
  });
}
