/** The foreign keys that lead to `users`, directly or through other tables, as the database itself lists them. */
export async function linksToPeople(stack) {
  return stack.query`
    with recursive links as (
      select conrelid, confrelid, conkey, confdeltype from pg_constraint
      where contype = 'f' and confrelid = 'users'::regclass
      union
      select next.conrelid, next.confrelid, next.conkey, next.confdeltype
      from pg_constraint next join links on next.confrelid = links.conrelid
      where next.contype = 'f')
    select conrelid::regclass::text as table, attname as column,
      conrelid::regclass::text || '.' || attname as name,
      confrelid = 'users'::regclass as direct,
      confdeltype in ('c', 'n') as yields,
      exists (select from pg_index where indrelid = conrelid and indkey[0] = attnum) as indexed
    from links join pg_attribute on attrelid = conrelid and attnum = conkey[1]`;
}

export const allColumns = (stack) => stack.query`
  select table_name::text as table, column_name::text as column, table_name || '.' || column_name as name
  from information_schema.columns where table_schema = 'public'`;

export const allTables = async (stack) => [
  ...new Set((await allColumns(stack)).map(({ table }) => table)),
];

/** They know a person only by what somebody typed or by a hash, and empty themselves within a day. */
export const SHORT_LIVED = [
  'apple_revocations',
  'apple_sign_ups',
  'guess_counts',
  'loose_files',
  'rate_limits',
  'registrations',
];
