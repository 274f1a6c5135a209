/** Returns a rejection handler for background work whose failure the user need not see. */
export function logFailure(operation: string): (error: unknown) => void {
  return (error) => console.warn(`${operation} failed:`, error);
}
