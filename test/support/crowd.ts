import { sql } from 'drizzle-orm';

/**
 * Adds people 1 to `size` in bulk, each with one phone and no quiet hours. A
 * person's session token is their username, `crowd_<n>`, and so is their phone's
 * token unless one is given. The options are SQL over `n`.
 */
export function addCrowd(
  db,
  size: number,
  {
    platform = sql`'android'`,
    token = sql`'crowd_' || n`,
    language = sql`'en'`,
  } = {},
) {
  return db.execute(sql`
    with crowd as materialized (
      select n, gen_random_uuid() as id, 'crowd_' || n as name from generate_series(1, ${size}::int) n
    ), people as (
      insert into users (id, username, email, first_name, last_name, language, quiet_hours, privacy_consent_at, created_at)
      select id, name, name || '@arengo.test', 'Ada', 'Prova', ${language}, false, '2020-01-01', '2020-01-01' from crowd
      returning id, seq
    ), signed_in as (
      insert into sessions (id, user_id, token_hash, opens_office, renews_with_use, created_at, expires_at)
      select id, id, encode(sha256(convert_to(name, 'utf8')), 'hex'), true, false, '2020-01-01', '2099-01-01' from crowd
    )
    insert into device_tokens (token, platform, user_id, user_seq, session_id)
    select ${token}, ${platform}, id, seq, id from crowd join people using (id) order by n`);
}
