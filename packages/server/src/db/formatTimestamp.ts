// Formats a timestamp in SQL as toISOString does, which is faster than creating a
// Date for each value.

import { sql, type Expression } from 'kysely';

/** `time` is a column name or an expression. */
export function formatTimestamp<Value extends string | null = string>(
  time: string | Expression<Date>
) {
  const timestamp = typeof time === 'string' ? sql.ref(time) : time;
  return sql<Value>`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
