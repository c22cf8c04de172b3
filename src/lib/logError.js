/** Logs a failure that the app recovers from. operation names the call that failed. */
export default function logError(operation, error) {
  console.error(`${operation} failed:`, error);
}
