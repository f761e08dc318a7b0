import { sql, type Kysely, type TableMetadata } from 'kysely';

/** An SQLite database's tables, each after those that it refers to. */
export async function tablesParentsFirst<Tables>(db: Kysely<Tables>): Promise<TableMetadata[]> {
  const waiting = new Map((await db.introspection.getTables()).map((table) => [table.name, table]));
  const ordered: TableMetadata[] = [];
  const visit = async (name: string): Promise<void> => {
    const table = waiting.get(name);
    if (!table) return;
    waiting.delete(name);
    const parents = await sql<{
      table: string;
    }>`select "table" from pragma_foreign_key_list(${name})`.execute(db);
    for (const parent of parents.rows) await visit(parent.table);
    ordered.push(table);
  };
  for (const name of waiting.keys()) await visit(name);
  return ordered;
}
