import { buildDocument, buildEvent, buildProfile, buildRecord } from '@hearthfile/test/builders';
import { createTestVault } from '@hearthfile/test/createTestVault';
import { formatSearchResults } from '@hearthfile/test/formatSearchResults';
import fc from 'fast-check';

let vault;
let profileId;

beforeEach(async () => {
  ({ vault, profileId } = await createTestVault());
});

function saveRecord(overrides = {}) {
  return vault.records.saveRecord(buildRecord(profileId, overrides));
}

async function searchVault(query) {
  return formatSearchResults(await vault.search.searchVault(query));
}

async function searchTitles(query) {
  return (await searchVault(query)).map(({ title }) => title);
}

describe('matching', () => {
  it.each([
    ['zoe', '[Zoë]'],
    ['zoe', '[Zoe\u0308] Ward'],
    ['ZOË', '[zoe]'],
    ['soren', '[Søren]'],
    ['lukasz', '[Łukasz]'],
    ['nguyen', '[Nguyễn]'],
    ['strasse', '[Straße]'],
    ['ulm', 'Große Straße, [Ulm]'],
    ['6789', 'XQH-123-45[6789]'],
    ['XQH123456789', '[XQH-123-456789]'],
    ['XQH123456789', '[XQH 123 456789]'],
    ['XQH-123-456789', '[XQH123456789]'],
    ['xqh 123', '[XQH]-[123]-456789'],
    ['xqh 12', '[XQH]-[12]3-456789'],
    ['5550100177', '([555) 010-0177]'],
    ["O'Brien", '[O’Brien]'],
    ['O’Brien', "[O'Brien]"],
    ['obrien', '[O’Brien]'],
    ['key is in the blue bo', '[Key] [is] [in] [the] [blue] [bo]x'],
    ['covid 19', '[COVID]-[19]'],
    ['long-term', '[long term]'],
    ['5mg', 'Take [5 mg]'],
    ['0.5', 'Take [0.5] mg'],
    ['b6', 'Vitamin [B6]'],
    ['AND', 'Salt [and] pepper'],
    ['NEAR(door', '[Near door]'],
    ['"blue', 'The "[blue]" file'],
    ['blue*', 'The [blue] file'],
    ['salt & pepper', '[Salt] & [pepper]'],
    ['q', '[Q]uiet'],
    ['qu', '[Qu]iet liquid'],
    ['接種', '予防[接種]記録'],
    ['種', '予防接[種]記録'],
    ['глюкоза', '[Глюкоза]'],
    ['접종', '예방[접종]'],
    ['🥜', 'No[🥜]'],
  ])('finds %s as %s', async (query, snippet) => {
    await saveRecord({ notes: snippet.replace(/[[\]]/g, '') });

    expect(await searchVault(query)).toEqual([{ title: 'Passport', snippet }]);
  });

  it.each([
    ['"', 'Blue file'],
    ['*', 'Blue file'],
    ['  ', 'Blue file'],
    ['blue OR green', 'Blue file'],
    ['blue NOT green', 'Blue file'],
    ['details:blue', 'Blue file'],
    ['0.5', 'Since 05/2005, 10.5 mg'],
    ['rash', 'Extra shoes'],
  ])('does not find %j in %j', async (query, notes) => {
    await saveRecord({ notes });

    expect(await searchVault(query)).toEqual([]);
  });

  it('shows the line that has the longest words of a sentence', async () => {
    await saveRecord({
      notes: `It is in the top of a box\n${'-\n'.repeat(40)}Spare garage remote`,
    });

    const [{ snippet }] = await searchVault('the spare garage remote is in a box');

    expect(snippet).toMatch(/\[Spare\] \[garage\] \[remote\]$/);
  });

  it('treats a Unicode line separator as a space', async () => {
    await saveRecord({ notes: 'Back\u2028door' });

    expect(await searchVault('do')).toEqual([{ title: 'Passport', snippet: 'Back [do]or' }]);
  });

  it('resolves for any query', async () => {
    await saveRecord({ notes: 'Zoë O’Brien 予防接種 0.5 mg' });
    const syntax = fc.constantFrom(...'"*^:(){}[]+-\\%_\' \0\ud800e0', 'AND', 'OR', 'NOT', 'NEAR');
    const unit = fc.oneof(
      syntax,
      fc.string({ unit: 'binary', maxLength: 2 }),
      fc.string({ unit: 'grapheme', maxLength: 2 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 150, size: 'medium' }), async (query) => {
        await expect(vault.search.searchVault(query)).resolves.toMatchObject({
          isTruncated: false,
        });
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('finds any notes by their own text', async () => {
    const { id } = await saveRecord();
    const unit = fc.oneof(
      fc.string({ unit: 'grapheme', maxLength: 1 }),
      fc.string({ maxLength: 2 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit }), async (text) => {
        await saveRecord({ id, notes: `blue ${text}` });
        expect(await searchVault(`blue ${text}`)).toHaveLength(1);
      }),
      { seed: 1, numRuns: 150 },
    );
  });
});

describe('searched text', () => {
  const MEDICATION = {
    typeCode: 'medication',
    values: {
      medicationName: 'Donepezil',
      status: 'asNeeded',
      strength: '5 mg',
      startDate: '2026-11-18',
    },
    expiresOn: '2027-02-01',
  };

  it.each([
    ['the title', 'donep', '[Donep]ezil', 'Medication · 5 mg'],
    ['the type label', 'medication', 'Donepezil', '[Medication] · 5 mg'],
    ['the plural type label', 'medications', 'Donepezil', 'Medication · 5 mg'],
    ['an option label', 'needed', 'Donepezil', 'Status: As [needed]'],
    ['a field label', 'strength', 'Donepezil', '[Strength]: 5 mg'],
    ['a date', 'nov 18', 'Donepezil', 'Start date: [Nov] [18], 2026'],
    ['the expiry', 'feb 2027', 'Donepezil', 'Refill by: [Feb] 1, [2027]'],
  ])('includes %s', async (_name, query, title, snippet) => {
    await saveRecord(MEDICATION);

    expect(await searchVault(query)).toEqual([{ title, snippet }]);
  });

  it('includes the keywords of the type', async () => {
    await saveRecord({ typeCode: 'driversLicense' });

    expect(await searchTitles('dmv')).toEqual(['Driver’s license']);
  });

  it('includes history events', async () => {
    await vault.events.saveEvent(buildEvent(profileId, { notes: 'Slipped on the back steps' }));

    expect(await searchVault('steps')).toEqual([
      { title: 'Fall', snippet: 'Slipped on the back [steps]' },
    ]);
  });

  it('includes file names', async () => {
    await saveRecord({
      attachments: [
        buildDocument('scan', { fileName: 'Discharge summary.pdf', mime: 'application/pdf' }),
      ],
    });

    expect(await searchTitles('summary')).toEqual(['Discharge [summary].pdf']);
  });

  it('includes recognized text, cut to the words around the match', async () => {
    const filler = 'The patient rested.\n'.repeat(20);
    const ocrText = `${filler}Admitted to the ward at Lakeside\non Oct 7.\n${filler}`;
    await saveRecord({ attachments: [buildDocument('scan', { ocrText })] });

    expect(await searchVault('lakeside')).toEqual([
      {
        title: 'Passport · Scan.jpg',
        snippet:
          'In the document: …to the ward at [Lakeside] on Oct 7. The patient rested. The patient rested.…',
      },
    ]);
  });
});

describe('ranking', () => {
  it.each(['maya passport', 'passport maya', 'Maya’s passport', 'maya pass'])(
    'puts Maya’s passport first for %j',
    async (query) => {
      const elena = await vault.profiles.saveProfile(buildProfile({ name: 'Elena Rivera' }));
      const attachments = [
        buildDocument('scan', { fileName: 'Maya passport.jpg', ocrText: 'PASSPORT MAYA' }),
      ];
      const passport = await saveRecord({ attachments });
      await saveRecord({ typeCode: 'visa', notes: 'In Maya’s old passport' });
      await saveRecord({ profileId: elena.id, notes: 'Renew with Maya' });

      const { groups } = await vault.search.searchVault(query);

      expect(groups[0].results[0].id).toBe(passport.id);
    },
  );

  it('orders a whole word, a prefix, a field, then the middle of a word', async () => {
    for (const values of [
      { conditionName: 'Ear infection' },
      { conditionName: 'Earache' },
      { conditionName: 'Eczema', symptoms: 'Left ear' },
      { conditionName: 'Heart murmur' },
    ]) {
      await saveRecord({ typeCode: 'condition', values });
    }

    expect(await searchTitles('ear')).toEqual([
      '[Ear] infection',
      '[Ear]ache',
      'Eczema',
      'H[ear]t murmur',
    ]);
  });

  it('puts a profile before its records', async () => {
    await saveRecord();

    expect(await searchTitles('maya')).toEqual(['[Maya] Rivera', 'Passport']);
  });

  it('groups by profile, in the order of each one’s best result', async () => {
    const pet = await vault.profiles.saveProfile(buildProfile({ kind: 'pet', name: 'Biscuit' }));
    await saveRecord({
      profileId: pet.id,
      typeCode: 'pharmacy',
      values: { pharmacyName: 'Lakeside' },
    });
    await saveRecord({ profileId: pet.id, typeCode: 'allergy', notes: 'Tested at Lakeside' });
    await saveRecord({ notes: 'Photos from Lakeside' });

    const { groups } = await vault.search.searchVault('lakeside');

    expect(groups).toMatchObject([
      { profileId: pet.id, results: [{ typeCode: 'pharmacy' }, { typeCode: 'allergy' }] },
      { profileId, results: [{ typeCode: 'passport' }] },
    ]);
  });

  it.each([
    [20, false],
    [21, true],
  ])('returns 20 of %i matches with isTruncated %s', async (recordCount, isTruncated) => {
    await vault.records.saveRecords(Array(recordCount).fill(buildRecord(profileId)));

    const results = await vault.search.searchVault('passport');

    expect(results.groups[0].results).toHaveLength(20);
    expect(results.isTruncated).toBe(isTruncated);
  });
});

it.each([
  [{ status: 'stopped' }, 'Medication · Stopped'],
  [{ status: 'paused' }, 'Medication · Paused'],
  [{ status: 'current', endDate: '2020-03-01' }, 'Medication · Ended'],
])('shows the status instead of the dose of a medication with %j', async (values, expected) => {
  await saveRecord({
    typeCode: 'medication',
    values: { medicationName: 'Warfarin', strength: '5 mg', schedule: 'Bedtime', ...values },
  });

  expect(await searchVault('warfarin')).toMatchObject([{ snippet: expected }]);
});
