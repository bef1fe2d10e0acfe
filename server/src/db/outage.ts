// A lost connection, a deadlock, a full disk or memory, a timeout or shutdown, an I/O error.
const sqlStates = /^(08...|25P03|40P01|53...|57...|58030)$/;
const networkCodes =
  /^E(CONNREFUSED|CONNRESET|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN)$/;
// node-postgres gives its own errors no code.
const driverMessages =
  /^Connection terminated|^timeout exceeded|^Query read timeout|is not queryable$/;

/** Whether a query failed through no fault of its own, so that trying again later can work. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause } = error as NodeJS.ErrnoException;
  return (
    sqlStates.test(code) ||
    networkCodes.test(code) ||
    driverMessages.test(message) ||
    isDatabaseOutage(cause)
  );
}
