import type { Db } from './connection';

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
