/** Runs a command's `main`. A failure prints its message alone and sets the exit code. */
export function runCommand(main: () => Promise<void>): void {
  main().then(
    () => process.exit(),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
