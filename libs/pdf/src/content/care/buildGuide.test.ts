import {
  buildContent,
  buildStoredProfile,
  buildStoredRecord,
  TODAY,
} from '@hearthfile/test/pdf/buildContent';
import { listPrintoutLines } from '@hearthfile/test/pdf/listPrintoutLines';

import { buildGuide, listGuideSections } from './buildGuide';

function listSectionLines(sectionCode, records, overrides = {}) {
  const selection = { sectionCodes: [sectionCode], note: '', isRevealed: false, ...overrides };
  return listPrintoutLines(buildGuide(buildContent(records), selection, TODAY));
}

function buildMedication(medicationName, status, values = {}) {
  return buildStoredRecord('medication', { medicationName, status, ...values });
}

describe('allergies', () => {
  const noneKnown = buildStoredRecord('healthSummary', { allergyStatus: 'noneKnown' });

  it('prints "Not recorded" when there is no allergy record', () => {
    expect(listSectionLines('allergies', [])).toEqual(['# Allergies', 'Not recorded']);
  });

  it('prints "No known allergies" when allergyStatus is noneKnown', () => {
    expect(listSectionLines('allergies', [noneKnown])).toEqual([
      '# Allergies',
      'No known allergies',
    ]);
  });

  it('lets an allergy record override allergyStatus', () => {
    const allergy = buildStoredRecord('allergy', {
      allergen: 'Latex',
      reaction: 'Hives',
      treatment: 'Wash it off',
    });

    expect(listSectionLines('allergies', [noneKnown, allergy])).toEqual([
      '! Allergic to Latex | Hives | What to do: Wash it off',
    ]);
  });

  it('lists the most severe allergy first', () => {
    const records = [
      buildStoredRecord('allergy', { allergen: 'Pollen', severity: 'mild' }),
      buildStoredRecord('allergy', { allergen: 'Peanuts', severity: 'anaphylaxis' }),
    ];

    expect(listSectionLines('allergies', records)).toEqual([
      '! Allergic to Peanuts (anaphylaxis)',
      '! Allergic to Pollen (mild)',
    ]);
  });
});

describe('medications', () => {
  it('lists current and as-needed medications, and no stopped one', () => {
    const records = [
      buildMedication('Donepezil', 'current'),
      buildMedication('Acetaminophen', 'asNeeded'),
      buildMedication('Warfarin', 'stopped'),
    ];

    expect(listSectionLines('medications', records)).toEqual([
      '# Current medications',
      'Donepezil',
      'Acetaminophen | As needed',
    ]);
  });

  it('omits a medication whose endDate has passed', () => {
    const medication = buildMedication('Amoxicillin', 'current', { endDate: '2027-01-08' });

    expect(listSectionLines('medications', [medication])).toEqual([
      '# Current medications',
      'Not recorded',
    ]);
  });

  it('lists a paused medication under its own heading', () => {
    const records = [
      buildMedication('Apixaban', 'paused'),
      buildMedication('Donepezil', 'current'),
    ];

    expect(listSectionLines('medications', records)).toEqual([
      '# Current medications',
      'Donepezil',
      '# Paused medications',
      'Apixaban | Not taken at present',
    ]);
  });

  it('prints a startDate that is in the future', () => {
    const medication = buildMedication('Prednisone', 'current', { startDate: '2027-01-12' });

    expect(listSectionLines('medications', [medication])).toContain(
      'Prednisone | Start date: Jan 12, 2027',
    );
  });

  it('prints the notes of a record', () => {
    const medication = { ...buildMedication('Donepezil', 'current'), notes: 'Crush it' };

    expect(listSectionLines('medications', [medication])).toContain('Donepezil | Notes: Crush it');
  });
});

describe('contacts', () => {
  const pickupValues = { fullName: 'Sam Ortiz', permission: 'allowed' };
  const pickupWithPassword = buildStoredRecord('pickupAuthorization', {
    ...pickupValues,
    pickupPassword: 'bluebird',
  });

  it('orders contacts by callOrder', () => {
    const records = [
      buildStoredRecord('emergencyContact', { fullName: 'Ana', phone: '555-0101' }),
      buildStoredRecord('emergencyContact', { fullName: 'Ben', phone: '555-0102', callOrder: 2 }),
      buildStoredRecord('emergencyContact', { fullName: 'Cy', phone: '555-0103', callOrder: 1 }),
    ];

    expect(listSectionLines('contacts', records)).toEqual([
      '# Who to call',
      'Cy | 555-0103',
      'Ben | 555-0102',
      'Ana | 555-0101',
    ]);
  });

  it('prints the label of a flag only when it is set', () => {
    const contact = buildStoredRecord('emergencyContact', {
      fullName: 'Ana',
      phone: '555-0101',
      isDecisionMaker: 'yes',
      hasKey: 'no',
    });

    expect(listSectionLines('contacts', [contact])).toContain(
      'Ana | Makes health decisions | 555-0101',
    );
  });

  it('merges a contact and a health care proxy with the same name and number', () => {
    const records = [
      buildStoredRecord('emergencyContact', {
        fullName: 'Ana',
        phone: '555-0101',
        relationship: 'Daughter',
      }),
      buildStoredRecord('healthcareProxy', {
        agentName: 'Ana',
        agentPhone: '555-0101',
        relationship: 'Daughter',
        inEffect: 'no',
      }),
    ];

    expect(listSectionLines('contacts', records)).toEqual([
      '# Who to call',
      'Ana | Daughter · Health care decision-maker | 555-0101 | In effect now: No',
    ]);
  });

  it('prints a person who may not pick up as an alert', () => {
    const record = buildStoredRecord('pickupAuthorization', {
      ...pickupValues,
      permission: 'notAllowed',
    });

    expect(listSectionLines('contacts', [record])).toEqual(['! Not allowed to pick up: Sam Ortiz']);
  });

  it('prints an expired pickup permission as an alert', () => {
    const record = buildStoredRecord('pickupAuthorization', pickupValues, {
      expiresOn: '2027-01-08',
    });

    expect(listSectionLines('contacts', [record])).toEqual([
      '! Pickup permission has expired: Sam Ortiz | Expired: Jan 8, 2027',
    ]);
  });

  it('masks a sensitive value by default', () => {
    expect(listSectionLines('contacts', [pickupWithPassword])).toContain(
      'Sam Ortiz | Pickup password: ••••',
    );
  });

  it('prints a sensitive value when isRevealed is set', () => {
    expect(listSectionLines('contacts', [pickupWithPassword], { isRevealed: true })).toContain(
      'Sam Ortiz | Pickup password: bluebird',
    );
  });
});

describe('routines', () => {
  function buildRoutines(...times) {
    return times.map((timeOfDay) =>
      buildStoredRecord('dailyRoutine', { activity: 'Walk', timeOfDay }),
    );
  }

  it('orders routines by timeOfDay', () => {
    expect(
      listSectionLines('routines', buildRoutines('9 pm', '13:15', '12:00 PM', '7:30 a.m.')),
    ).toEqual([
      '# Daily routine',
      '7:30 a.m. | Walk',
      '12:00 PM | Walk',
      '13:15 | Walk',
      '9 pm | Walk',
    ]);
  });

  it('keeps the order of entry when a timeOfDay is ambiguous', () => {
    expect(listSectionLines('routines', buildRoutines('7:30 AM', '2:00'))).toEqual([
      '# Daily routine',
      '7:30 AM | Walk',
      '2:00 | Walk',
    ]);
  });
});

it('omits a section that is not selected', () => {
  expect(listSectionLines('routines', [buildMedication('Donepezil', 'current')])).toEqual([]);
});

it('prints the note after the allergies', () => {
  expect(listSectionLines('allergies', [], { note: ' Back on Sunday. ' })).toEqual([
    '# Allergies',
    'Not recorded',
    '# A note from the family',
    'Back on Sunday.',
  ]);
});

describe('the header of a Pet Care Guide', () => {
  const content = buildContent(
    [
      buildStoredRecord('petDetails', { breed: 'Beagle', colorAndMarkings: 'Tan and white' }),
      buildStoredRecord('petWeight', {
        measurementDate: '2026-11-01',
        weight: 26,
        weightUnit: 'lb',
      }),
      buildStoredRecord('petWeight', {
        measurementDate: '2024-11-01',
        weight: 22,
        weightUnit: 'lb',
      }),
    ],
    { profile: buildStoredProfile({ kind: 'pet', species: 'Dog', birthDate: '2020-06-01' }) },
  );

  it('has the breed, age, latest weight and color', () => {
    expect(
      buildGuide(content, { sectionCodes: ['aboutPet'], note: '', isRevealed: false }, TODAY)
        .subtitle,
    ).toBe('Beagle · 6 years · 26 lb · Tan and white');
  });

  it('has no value from a section that is not selected', () => {
    expect(
      buildGuide(content, { sectionCodes: [], note: '', isRevealed: false }, TODAY).subtitle,
    ).toBe('Dog · 6 years');
  });
});

describe('listGuideSections', () => {
  function getSummary(sectionCode, records) {
    return listGuideSections(buildContent(records), TODAY).find(({ code }) => code === sectionCode)
      .summary;
  }

  it('summarizes only the records that are printed', () => {
    expect(
      getSummary('medications', [
        buildMedication('Donepezil', 'current'),
        buildMedication('Warfarin', 'stopped'),
      ]),
    ).toBe('Donepezil');
  });

  it('summarizes absent allergies with the text that is printed', () => {
    expect(getSummary('allergies', [])).toBe('Not recorded');
  });

  it('has no summary for a section that prints nothing', () => {
    expect(getSummary('emergencySteps', [])).toBeNull();
  });
});
