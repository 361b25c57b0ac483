/** Runs an `operation` whose failure must not reach the caller. */
export async function runBestEffort(operationName, operation) {
  try {
    await operation();
  } catch (error) {
    // eslint-disable-next-line no-console -- Logs the code only, since a message can hold user text.
    console.warn(`${operationName} failed: ${error.code ?? error.name}`);
  }
}
