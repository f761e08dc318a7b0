import { addUnique, agencyTable, key, required, type Migration } from '../schema';

export const up: Migration = async (db) => {
  await agencyTable(db, 'imports')
    .addColumn('id', 'text', key)
    .addColumn('number', 'integer', required)
    .addColumn('fileNames', 'text', required)
    .addColumn('firstDay', 'text', required)
    .addColumn('lastDay', 'text', required)
    .addColumn('creators', 'integer', required)
    .addColumn('added', 'integer', required)
    .addColumn('appliedAt', 'text', required)
    .addColumn('appliedBy', 'text')
    .addColumn('undoneAt', 'text')
    .addColumn('undo', 'text')
    .execute();
  await addUnique(db, 'imports', 'agencyId', 'number');

  await agencyTable(db, 'previewFiles')
    .addColumn('importId', 'text', required)
    .addColumn('position', 'integer', required)
    .addColumn('name', 'text', required)
    .addColumn('createdAt', 'text', required)
    .addColumn('reports', 'text', required)
    .addPrimaryKeyConstraint('previewFiles_pkey', ['agencyId', 'importId', 'position'])
    .execute();

  await agencyTable(db, 'columnChoices')
    .addColumn('header', 'text', required)
    .addColumn('field', 'text')
    .addPrimaryKeyConstraint('columnChoices_pkey', ['agencyId', 'header'])
    .execute();
};
