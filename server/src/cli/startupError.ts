/** Something that the operator can put right. It is printed without a stack trace. */
export class StartupError extends Error {}

function rootCause(error: Error): string {
  // Node reports a host with several addresses as one error for each.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return cause instanceof Error ? rootCause(cause) : error.message;
}

/** A handler that names the setting to look at when a step of starting fails. */
export function blame(setting: string, problem: string): (error: Error) => never {
  return (error) => {
    if (error instanceof StartupError) throw error;
    throw new StartupError(`${setting}: ${problem} (${rootCause(error)})`);
  };
}
