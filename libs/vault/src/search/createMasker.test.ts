import { buildDocument, buildEvent, buildRecord } from '@hearthfile/test/builders';
import { createTestVault } from '@hearthfile/test/createTestVault';
import { formatSearchResults } from '@hearthfile/test/formatSearchResults';
import fc from 'fast-check';

const PASSPORT_VALUES = { surname: 'Rivera', passportNumber: 'B00055421' };

let vault;
let profileId;

beforeEach(async () => {
  ({ vault, profileId } = await createTestVault());
});

function saveRecord({ ocrText, ...overrides } = {}) {
  const attachments = ocrText ? [buildDocument(ocrText, { ocrText })] : [];
  return vault.records.saveRecord(
    buildRecord(profileId, { values: PASSPORT_VALUES, attachments, ...overrides }),
  );
}

async function searchSnippets(query) {
  return formatSearchResults(await vault.search.searchVault(query)).map(({ snippet }) => snippet);
}

describe('a sensitive field', () => {
  it.each(['6789', 'XQH123456789', 'xqh 123'])('is found by %s and masked', async (query) => {
    await saveRecord({ typeCode: 'healthInsurance', values: { memberId: 'XQH-123-456789' } });

    expect(await searchSnippets(query)).toEqual(['Member ID: [•••• 6789]']);
  });

  it('is masked when only its label matches', async () => {
    await saveRecord({ typeCode: 'wifiNetwork', values: { password: '#!?!#' } });

    expect(await searchSnippets('password')).toEqual(['[Password]: ••••']);
  });
});

describe('a sensitive value in recognized text', () => {
  it.each([
    ['Issued B00055421 today', '[Issued] •••• 5421 today'],
    ['Issued b 000-55.421 today', '[Issued] •••• 5421 today'],
    ['Issued B 0 0 0 5 5 4 2 1 today', '[Issued] •••• 5421 today'],
    ['Issued B0005\n5421 today', '[Issued] •••• 5421 today'],
    ['Issued BOOOSS42l today', '[Issued] •••• 5421 today'],
    ['Issued Ｂ０００５５４２１ today', '[Issued] •••• 5421 today'],
    ['B00055421 issued as B00055421', '•••• 5421 [issued] as •••• 5421'],
    ['Issued\nB000554212UTO4105224F3401088<<<<<<<<<<<<<<06', '[Issued] •••• 5421'],
    ['Issued B00065421 today', '[Issued] •••• today'],
  ])('masks %j as %j', async (ocrText, expectedText) => {
    await saveRecord({ ocrText });

    expect(await searchSnippets('issued')).toEqual([`In the document: ${expectedText}`]);
  });

  it('is masked when only an earlier revision has it', async () => {
    const ocrText = 'Issued C7XK4TR2M';
    const { id } = await saveRecord({ ocrText, values: { passportNumber: 'C7XK4TR2M' } });
    await saveRecord({ id, ocrText });

    expect(await searchSnippets('issued')).toEqual(['In the document: [Issued] •••• TR2M']);
  });

  it('is masked when no field has it', async () => {
    await saveRecord({ ocrText: 'Taxpayer 900-12-3456' });

    expect(await searchSnippets('taxpayer')).toEqual(['In the document: [Taxpayer] ••••']);
  });

  it('is distinguished from dates, phone numbers and amounts', async () => {
    await saveRecord({ ocrText: 'Billed 2026-10-07 14:30, $1,250.00, call 555-010-0177' });

    expect(await searchSnippets('billed')).toEqual([
      'In the document: [Billed] 2026-10-07 14:30, $1,250.00, call 555-010-0177',
    ]);
  });

  it('shows none of its characters wherever the snippet is cut', async () => {
    const wifi = { typeCode: 'wifiNetwork', values: { password: 'QXZJ7QXZJ9QXZJ' } };
    const { id } = await saveRecord(wifi);
    const filler = fc.nat(30).map((wordCount) => 'and '.repeat(wordCount));
    const separator = fc.constantFrom('', ' ', '-', ' - ', '\n');

    await fc.assert(
      fc.asyncProperty(filler, filler, separator, async (before, after, spacing) => {
        const secret = Array.from(wifi.values.password).join(spacing);
        await saveRecord({ ...wifi, id, ocrText: `${secret} ${before}sticker ${after}${secret}` });
        expect(await searchSnippets('sticker')).toEqual([expect.not.stringMatching(/[QXZJ79]/)]);
      }),
      { seed: 1 },
    );
  });
});

describe('a sensitive value in other text', () => {
  it('is masked in a file name', async () => {
    await saveRecord({ attachments: [buildDocument('scan', { fileName: 'Copy B00055421.jpg' })] });

    expect(formatSearchResults(await vault.search.searchVault('copy'))).toMatchObject([
      { title: 'Passport · [Copy] •••• 5421.jpg' },
    ]);
  });

  it('is masked in the notes of an event once its record is saved', async () => {
    await vault.events.saveEvent(buildEvent(profileId, { notes: 'Admitted with B00055421' }));
    await searchSnippets('admitted');

    await saveRecord();

    expect(await searchSnippets('admitted')).toEqual(['[Admitted] with •••• 5421']);
  });

  it('is masked only in its own record when it is short', async () => {
    await saveRecord({ notes: 'Changed in 2026' });
    await saveRecord({
      typeCode: 'alarmSystem',
      values: { alarmCode: '2026' },
      notes: 'Changed to 2026',
    });

    expect(await searchSnippets('changed')).toEqual(['[Changed] to ••••', '[Changed] in 2026']);
  });

  it('is masked only as a whole word when it has three characters', async () => {
    await saveRecord({
      typeCode: 'nameChange',
      values: { formerName: 'Lee' },
      notes: 'Known as Lee in Leeds',
    });

    expect(await searchSnippets('known')).toEqual(['[Known] as •••• in Leeds']);
  });
});
