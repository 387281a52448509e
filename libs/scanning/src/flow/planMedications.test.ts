import { planMedications } from './planMedications';

const PRESCRIPTION = { medicationName: 'Warfarin', strength: '5 mg', fillDate: '2026-06-01' };

function buildWarfarinRecord(typeCode, values) {
  return { id: 'saved', typeCode, values: { medicationName: 'Warfarin', ...values } };
}

it.each([
  ['prescription', { fillDate: '2026-12-01' }],
  ['medication', { status: 'current', startDate: '2026-12-01' }],
  ['medication', { status: 'stopped', endDate: '2026-12-01' }],
])('plans nothing for a label that is older than a %s with %j', (typeCode, values) => {
  expect(planMedications([PRESCRIPTION], [buildWarfarinRecord(typeCode, values)])).toEqual([]);
});

it('ignores a newer prescription of another drug', () => {
  const otherPrescription = {
    typeCode: 'prescription',
    values: { medicationName: 'Donepezil', fillDate: '2026-12-01' },
  };

  expect(planMedications([PRESCRIPTION], [otherPrescription])).toHaveLength(1);
});

it('gives each of two strengths on one sheet its own medication', () => {
  const plans = planMedications(
    [{ ...PRESCRIPTION, strength: '1 mg' }, PRESCRIPTION],
    [buildWarfarinRecord('medication', { status: 'current', strength: '5 mg' })],
  );

  expect(plans).toMatchObject([
    { existingRecord: { id: 'saved' }, values: { strength: '5 mg' } },
    { existingRecord: null, values: { strength: '1 mg' } },
  ]);
});
