/** Runs `command`, and reports a failure as its message alone. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(`\n${error.message}\n`);
    process.exit(1);
  }
}
