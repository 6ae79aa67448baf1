import type { Db } from './connection';

/** The name for a statement that PostgreSQL should plan again at each execution, with the actual parameters. */
export const UNNAMED_STATEMENT = '';

/** Builds a hot statement once for each database, and not at each request. */
export function prepared<Statement>(
  build: (db: Db) => Statement,
): (db: Db) => Statement {
  const statements = new WeakMap<Db, Statement>();
  return (db) => {
    const statement = statements.get(db) ?? build(db);
    statements.set(db, statement);
    return statement;
  };
}
