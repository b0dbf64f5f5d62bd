import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is read and written as an ISO 8601 string, the format of the API. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: value => new Date(value).toISOString(),
});
