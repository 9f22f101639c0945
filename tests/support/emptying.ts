const USED_TABLES = `select oid::regclass as name from pg_class
  where relkind = 'r' and relnamespace = 'public'::regnamespace and pg_relation_size(oid) > 0`;

/** One statement, so that no request comes in between. As a replica, the store checks no foreign keys. */
const DELETE_ALL = `do $$ declare used regclass; begin
  set local session_replication_role = replica;
  for used in ${USED_TABLES} loop execute format('delete from %s', used); end loop;
  perform setval(quote_ident(sequencename), start_value, false) from pg_sequences where schemaname = 'public';
end $$`;

/** `truncate` makes a new file for every table and index, which takes the embedded store longer than many a test. */
export async function emptyEmbedded(query) {
  await query(DELETE_ALL);
  const names = (await query(USED_TABLES)).map(({ name }) => name);
  // So that the order in which a test's rows lie does not depend on the tests before it.
  if (names.length) await query(`vacuum ${names.join(", ")}`);
}
