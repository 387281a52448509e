import {
  addRecord,
  createBackupPhone,
  createFamilyPhone,
  createPoint,
  findDocumentChunkPath,
  flipLastBit,
  restoreOnNewPhone,
} from '@hearthfile/test/backup';
import { formatSearchResults } from '@hearthfile/test/formatSearchResults';

let phone;
let pointId;

// Only the point has "Lakeside", and only the vault has "Hillcrest".
beforeEach(async () => {
  phone = await createFamilyPhone();
  const { id } = await addRecord(phone, { notes: 'Lakeside' });
  pointId = await createPoint(phone);
  await addRecord(phone, { id, notes: 'Hillcrest' });
});

async function searchSnippets({ vault }, query) {
  return formatSearchResults(await vault.search.searchVault(query)).map(({ snippet }) => snippet);
}

/** Without quotation marks, which SQLite changes around the name of a renamed table. */
async function readSchema({ services }) {
  const rows = await services.sqlDatabase.execute({
    sql: 'SELECT name, sql FROM sqlite_schema ORDER BY name',
  });
  return rows.map(({ name, sql }) => `${name}: ${sql}`.replace(/['"]/g, ''));
}

function restoreUntilStep(lastStep) {
  const controller = new AbortController();
  return phone.backup.restoreVault(pointId, {
    signal: controller.signal,
    onProgress({ step }) {
      if (step === lastStep) controller.abort();
    },
  });
}

describe('after a restore', () => {
  it.each([
    ['lakeside', '[Lakeside]'],
    ['kesi', 'La[kesi]de'],
  ])('finds the restored text with the query "%s"', async (query, expectedSnippet) => {
    await phone.backup.restoreVault(pointId);

    expect(await searchSnippets(phone, query)).toEqual([expectedSnippet]);
  });

  it('does not find the replaced text', async () => {
    await phone.backup.restoreVault(pointId);

    expect(await searchSnippets(phone, 'hillcrest')).toEqual([]);
  });

  it('finds a record that is added later', async () => {
    await phone.backup.restoreVault(pointId);

    await addRecord(phone, { notes: 'Riverbend' });

    expect(await searchSnippets(phone, 'riverbend')).toEqual(['[Riverbend]']);
  });

  it('masks a sensitive value in a snippet', async () => {
    await addRecord(phone, { values: { passportNumber: 'C7XK4TR2M' }, notes: 'Copy C7XK4TR2M' });

    const newPhone = await restoreOnNewPhone(phone, await createPoint(phone));

    expect(await searchSnippets(newPhone, 'copy')).toEqual(['[Copy] •••• TR2M']);
  });

  it('has no index entry for a skipped document', async () => {
    const newPhone = await createBackupPhone({ sameAccountAs: phone });
    flipLastBit(findDocumentChunkPath(phone));

    await newPhone.backup.restoreVault(pointId, { shouldSkipUnavailableDocuments: true });

    const sql = "SELECT rowid FROM wordIndex('jpg')";
    expect(await newPhone.services.sqlDatabase.execute({ sql })).toEqual([]);
  });

  it('has the schema that the migrations created', async () => {
    const expectedSchema = await readSchema(phone);

    await phone.backup.restoreVault(pointId);

    expect(await readSchema(phone)).toEqual(expectedSchema);
  });
});

describe.each(['downloadingDocuments', 'backingUp'])('after a cancellation in %s', (step) => {
  it("finds the vault's text", async () => {
    await expect(restoreUntilStep(step)).rejects.toThrow('canceled');

    expect(await searchSnippets(phone, 'hillcrest')).toEqual(['[Hillcrest]']);
  });

  it('has no staged table', async () => {
    const expectedSchema = await readSchema(phone);

    await expect(restoreUntilStep(step)).rejects.toThrow('canceled');

    expect(await readSchema(phone)).toEqual(expectedSchema);
  });
});
