/** Runs an `operation` whose failure must not reach the caller. Error messages can hold user text, so only the code is logged. */
export async function runBestEffort(operationName, operation) {
  try {
    await operation();
  } catch (error) {
    console.warn(`${operationName} failed: ${error.code ?? error.name}`);
  }
}
