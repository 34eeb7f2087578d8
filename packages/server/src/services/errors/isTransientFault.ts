// Distinguishes a failure of the database, the network or the disk from a defect.

import pg from 'pg';

// Connection exception, transaction rollback, insufficient resources, lock
// timeout, operator intervention or statement timeout, system error, and a
// database that a failover made read-only.
const TRANSIENT_SQLSTATE = /^(08|40|53|55P03|57|58|25006)/;

// pg, its pool and closeWhenStalled give these errors no code.
const CONNECTION_FAILURE_MESSAGE =
  /^(Connection terminated|timeout exceeded|timeout expired|Client .* is not queryable)/;

export function isTransientFault(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return (
      error.severity === 'FATAL' || TRANSIENT_SQLSTATE.test(error.code ?? '')
    );
  }
  // A connection to a host name fails with one error per IP address.
  if (error instanceof AggregateError)
    return error.errors.some(isTransientFault);

  return (
    error instanceof Error &&
    ('syscall' in error || CONNECTION_FAILURE_MESSAGE.test(error.message))
  );
}
