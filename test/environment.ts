import { URL } from 'node:url';

// These ports differ from those of `npm run dev`, so that both can run at once.
export const API_PORT = 3900;
export const PREVIEW_PORT = 5190;

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';

/** Returns the address of `databaseName` on the PostgreSQL server of `DATABASE_URL`. */
export function buildDatabaseUrl(databaseName: string) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}
