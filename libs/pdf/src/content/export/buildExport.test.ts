/** @jest-environment ./test/timeZoneEnvironment.js */
import { RECORD_TYPES } from '@hearthfile/domain';
import {
  buildContent,
  buildStoredDocument,
  buildStoredEvent,
  buildStoredProfile,
  buildStoredRecord,
  TODAY,
} from '@hearthfile/test/pdf/buildContent';
import { listPrintoutLines } from '@hearthfile/test/pdf/listPrintoutLines';
import fc from 'fast-check';

import { buildExport } from './buildExport';

const WHOLE_PROFILE = { itemIds: null, shouldIncludeAttachments: true, isRevealed: false };

const allergy = buildStoredRecord('allergy', { allergen: 'Latex', severity: 'severe' });
const currentMedication = buildStoredRecord('medication', {
  medicationName: 'Donepezil',
  status: 'current',
  route: 'feedingTube',
});
const stoppedMedication = buildStoredRecord('medication', {
  medicationName: 'Warfarin',
  status: 'stopped',
});
const passport = buildStoredRecord('passport', { surname: 'Rivera', passportNumber: 'X00054821' });

function listExportLines(content, selectedItems, overrides = {}) {
  const selection = { ...WHOLE_PROFILE, itemIds: selectedItems.map(({ id }) => id), ...overrides };
  return listPrintoutLines(buildExport(content, selection, TODAY));
}

describe('selection', () => {
  const content = buildContent([allergy, currentMedication, stoppedMedication, passport]);

  it('prints only the selected records', () => {
    expect(listExportLines(content, [allergy])).toEqual(['# Allergies', 'Latex | Severe']);
  });

  it('names the selected sections in the subtitle', () => {
    const selection = { ...WHOLE_PROFILE, itemIds: [allergy.id, currentMedication.id] };

    expect(buildExport(content, selection, TODAY).subtitle).toBe(
      'Includes: Allergies, Medications',
    );
  });

  it('titles a single record with its type', () => {
    expect(buildExport(content, { ...WHOLE_PROFILE, itemIds: [passport.id] }, TODAY).title).toBe(
      'Passport',
    );
  });

  it('separates stopped medications from current ones', () => {
    expect(listExportLines(content, [currentMedication, stoppedMedication])).toEqual([
      '# Current medications',
      'Donepezil | Feeding tube',
      '# Stopped medications',
      'Warfarin | No longer taken',
    ]);
  });

  it('marks a partial list of medications', () => {
    expect(listExportLines(content, [currentMedication])).toContain(
      'Selected records only. This is not the full list.',
    );
  });

  it('masks identifiers by default', () => {
    expect(listExportLines(content, [passport])).toContain('Passport number | •••• 4821');
  });

  it('prints identifiers in full when isRevealed is set', () => {
    expect(listExportLines(content, [passport], { isRevealed: true })).toContain(
      'Passport number | X00054821',
    );
  });
});

describe('a whole profile', () => {
  it('prints "Not recorded" for absent allergies and medications', () => {
    expect(listPrintoutLines(buildExport(buildContent([]), WHOLE_PROFILE, TODAY))).toEqual([
      '# Allergies',
      'Not recorded',
      '# Current medications',
      'Not recorded',
    ]);
  });

  it('omits an allergyStatus that an allergy record contradicts', () => {
    const content = buildContent([
      allergy,
      buildStoredRecord('healthSummary', { allergyStatus: 'noneKnown' }),
    ]);

    expect(JSON.stringify(buildExport(content, WHOLE_PROFILE, TODAY))).not.toContain(
      'No known allergies',
    );
  });

  it('includes history events', () => {
    const content = buildContent([], { events: [buildStoredEvent({ notes: 'In the garden' })] });

    expect(listPrintoutLines(buildExport(content, WHOLE_PROFILE, TODAY))).toContain(
      'Oct 3, 2026 | Fall | In the garden',
    );
  });

  it.each(['America/Los_Angeles', 'Pacific/Auckland'])(
    'prints the birth date unchanged in %s',
    (timeZone) => {
      setTimeZone(timeZone);
      const content = buildContent([], {
        profile: buildStoredProfile({ birthDate: '2015-03-01' }),
      });

      expect(buildExport(content, WHOLE_PROFILE, TODAY).subtitle).toBe('Born Mar 1, 2015');
    },
  );
});

describe('attachments', () => {
  const photo = buildStoredDocument('Test.jpg', allergy.id);
  const polio = buildStoredRecord('vaccination', { vaccineName: 'Polio' });
  const measles = buildStoredRecord('vaccination', { vaccineName: 'Measles' });
  const card = buildStoredDocument('Card.jpg', polio.id);

  it('puts an image directly after its record', () => {
    const content = buildContent([polio, measles], { documents: [card] });

    expect(listExportLines(content, [polio, measles])).toEqual([
      '# Vaccinations',
      'Polio',
      '@ Card.jpg',
      '# Vaccinations (continued)',
      'Measles',
    ]);
  });

  it('includes a file once when several rows share it', () => {
    const content = buildContent([polio, measles], {
      documents: [card, buildStoredDocument('Card.jpg', measles.id)],
    });

    expect(listExportLines(content, [polio, measles])).toEqual([
      '# Vaccinations',
      'Polio',
      'Measles',
      '@ Card.jpg',
    ]);
  });

  it('does not interrupt the list of allergies with an image', () => {
    const allergies = [allergy, buildStoredRecord('allergy', { allergen: 'Pollen' })];
    const content = buildContent(allergies, { documents: [photo] });

    expect(listExportLines(content, allergies)).toEqual([
      '# Allergies',
      'Latex | Severe',
      'Pollen',
      '@ Test.jpg',
    ]);
  });

  it('includes none when shouldIncludeAttachments is false', () => {
    const content = buildContent([allergy], { documents: [photo] });

    expect(listExportLines(content, [allergy], { shouldIncludeAttachments: false })).toEqual([
      '# Allergies',
      'Latex | Severe',
    ]);
  });

  it('includes only those of the selected items', () => {
    const report = buildStoredDocument('Report.jpg', null);
    const event = buildStoredEvent({ documentIds: [report.id] });
    const content = buildContent([allergy], { events: [event], documents: [photo, report] });

    expect(listExportLines(content, [event])).toEqual([
      '# Events',
      'Oct 3, 2026 | Fall',
      '@ Report.jpg',
    ]);
  });
});

/** Every text field and the notes hold a value that is unique to that field and record. */
function buildFilledRecord({ code, fields }, recordIndex) {
  const textFields = fields.filter(({ type }) => type === 'text' || type === 'multiline');
  const values = Object.fromEntries(textFields.map(({ key }) => [key, `[${recordIndex}:${key}]`]));
  return buildStoredRecord(code, values, { notes: `[${recordIndex}:notes]` });
}

it('prints every value of the selected records once, and no value of any other record', () => {
  const records = [...RECORD_TYPES, ...RECORD_TYPES].map(buildFilledRecord);

  fc.assert(
    fc.property(fc.subarray(records, { minLength: 1 }), (selectedRecords) => {
      const text = listExportLines(buildContent(records), selectedRecords, {
        isRevealed: true,
      }).join('\n');
      const expectedValues = selectedRecords.flatMap(({ values, notes }) => [
        ...Object.values(values),
        notes,
      ]);

      expect(text.match(/\[\d+:\w+\]/g).sort()).toEqual(expectedValues.sort());
    }),
    { seed: 6, numRuns: 25 },
  );
});

describe('a sensitive value that the notes repeat', () => {
  const notedPassport = { ...passport, notes: 'Renewal form:\nquote x000-54821 on page 2' };
  const content = buildContent([notedPassport]);

  it('is masked by default', () => {
    expect(listExportLines(content, [notedPassport])).toContain(
      'Notes | Renewal form:\nquote •••• 4821 on page 2',
    );
  });

  it('is printed in full when isRevealed is true', () => {
    expect(listExportLines(content, [notedPassport], { isRevealed: true })).toContain(
      'Notes | Renewal form:\nquote x000-54821 on page 2',
    );
  });
});
