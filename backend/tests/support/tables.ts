/** Every table's rows, as sorted JSON lines, so that two databases can be compared. */
export async function everyRow(server) {
  const { admin } = server.services.database;
  const tables = {};
  for (const { name } of await admin.introspection.getTables()) {
    const rows = await admin.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return tables;
}
