import { buildContent, buildStoredRecord } from '@hearthfile/test/pdf/buildContent';

import { listMissingEmergencyTypes } from './listMissingEmergencyTypes';

function listMissingCodes(records) {
  return listMissingEmergencyTypes(buildContent(records)).map(({ code }) => code);
}

it('lists the types that have no record', () => {
  expect(listMissingCodes([buildStoredRecord('allergy', { allergen: 'Latex' })])).toEqual([
    'emergencyContact',
    'medication',
  ]);
});

it('omits the types that a status rules out', () => {
  const record = buildStoredRecord('healthSummary', {
    allergyStatus: 'noneKnown',
    medicationStatus: 'none',
  });

  expect(listMissingCodes([record])).toEqual(['emergencyContact']);
});
