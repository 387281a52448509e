import { planMedicationFromPrescription } from './planMedicationFromPrescription';

const PRESCRIPTION = {
  medicationName: 'Apixaban',
  strength: '5 mg',
  directions: 'Take 1 tablet twice daily',
  fillDate: '2026-12-18',
};

function planUpdate(values) {
  return planMedicationFromPrescription(PRESCRIPTION, [
    {
      id: 'saved',
      typeCode: 'medication',
      values: { medicationName: 'apixaban', status: 'current', ...values },
    },
  ]);
}

it('adds a current medication when the profile has none of that name', () => {
  expect(planMedicationFromPrescription(PRESCRIPTION, [])).toEqual({
    existingRecord: null,
    values: {
      medicationName: 'Apixaban',
      status: 'current',
      strength: '5 mg',
      schedule: 'Take 1 tablet twice daily',
      startDate: '2026-12-18',
    },
  });
});

it('marks a medication as needed when its directions say so', () => {
  expect(
    planMedicationFromPrescription({ ...PRESCRIPTION, directions: '1 tablet as needed' }, []).values
      .status,
  ).toBe('asNeeded');
});

it('keeps the details of the medication that it updates', () => {
  expect(planUpdate({ indication: 'Stroke prevention', startDate: '2026-10-07' })).toMatchObject({
    existingRecord: { id: 'saved' },
    values: { strength: '5 mg', indication: 'Stroke prevention', startDate: '2026-10-07' },
  });
});

it('drops a dose that was recorded for another strength', () => {
  expect(planUpdate({ strength: '2.5 mg', dose: '2 tablets' }).values).not.toHaveProperty('dose');
});

it('restarts a stopped medication without its end date', () => {
  const { values } = planUpdate({ status: 'stopped', endDate: '2025-03-01' });

  expect([values.status, values.startDate, values.endDate]).toEqual([
    'current',
    '2026-12-18',
    undefined,
  ]);
});
