/** A fingerprint of every table but those named, to show that something left the store as it was. */
export async function contentsOf(world, except = []) {
  const tables = (await world.tables()).filter((table) => !except.includes(table));
  const columns = tables.map(
    (table) => `(select md5(string_agg(one::text, '' order by one::text)) from ${table} one) as ${table}`,
  );
  return (await world.query(`select ${columns.join(", ")}`))[0];
}
