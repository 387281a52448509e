import { groupRecordsByType } from './groupRecordsByType';

const stoppedMedication = { typeCode: 'medication', values: { status: 'stopped' } };
const currentMedication = { typeCode: 'medication', values: { status: 'current' } };
const allergy = { typeCode: 'allergy', values: {} };

it('orders sections as the catalog does', () => {
  const sections = groupRecordsByType([currentMedication, allergy], '2027-01-09');

  expect(sections.map((section) => section.title)).toEqual(['Allergies', 'Medications']);
});

it('lists a stopped medication after the current ones', () => {
  const [section] = groupRecordsByType([stoppedMedication, currentMedication], '2027-01-09');

  expect(section.data).toEqual([currentMedication, stoppedMedication]);
});
