import { buildRecord } from '@hearthfile/test/builders';

import { applyExtraction, buildChecklistEntry } from './scannedRecords';

const storedPassport = buildRecord('maya', {
  values: { surname: 'Rivera', passportNumber: 'A1', nationality: 'US' },
  expiresOn: '2027-01-29',
});

function buildExtracted(overrides) {
  return {
    typeCode: 'passport',
    values: {},
    expiresOn: null,
    lowConfidenceKeys: [],
    ambiguousDates: {},
    ...overrides,
  };
}

it('keeps the stored values that a scan did not read', () => {
  const { record } = applyExtraction(
    storedPassport,
    buildExtracted({ values: { passportNumber: 'B2' } }),
    [],
  );

  expect(record.values).toEqual({ surname: 'Rivera', passportNumber: 'B2', nationality: 'US' });
});

it('highlights a stored number and expiry that a scan did not replace', () => {
  const { warnings } = applyExtraction(
    storedPassport,
    buildExtracted({ values: { surname: 'Rivera' } }),
    [],
  );

  expect(Object.keys(warnings)).toEqual(['passportNumber', 'expiresOn']);
});

it('does not select a dose that lacks its date', () => {
  const dose = { typeCode: 'vaccination', values: { vaccineName: 'MMR' } };

  const entry = buildChecklistEntry(
    buildRecord('maya', { ...dose, values: {} }),
    buildExtracted(dose),
    [],
    [],
  );

  expect(entry).toMatchObject({ isComplete: false, isSelected: false });
});
