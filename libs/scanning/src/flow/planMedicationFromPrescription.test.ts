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

describe('an update', () => {
  const WARFARIN = {
    medicationName: 'Warfarin',
    status: 'current',
    strength: '2.5 mg',
    dose: '2 tablets',
    schedule: 'Take 2 tablets at night',
  };

  function planWarfarin(prescriptionValues, ...medicationOverrides) {
    return planMedicationFromPrescription(
      { medicationName: 'Warfarin', ...prescriptionValues },
      medicationOverrides.map((overrides, index) => ({
        id: `medication${index}`,
        typeCode: 'medication',
        values: { ...WARFARIN, ...overrides },
      })),
    );
  }

  it('finds the medication when the label adds the salt to its name', () => {
    const plan = planWarfarin({ medicationName: 'Warfarin Sodium' }, {});

    expect(plan.existingRecord).toMatchObject({ id: 'medication0' });
  });

  it('chooses the medication of the same strength among several', () => {
    const plan = planWarfarin({ strength: '1mg' }, {}, { strength: '1 mg' });

    expect(plan.existingRecord).toMatchObject({ id: 'medication1' });
  });

  it('removes the previous strength from the name', () => {
    const plan = planWarfarin({ strength: '5 mg' }, { medicationName: 'warfarin 2.5 mg' });

    expect(plan.values.medicationName).toBe('warfarin');
  });

  it('drops the previous directions when only a new strength was read', () => {
    expect(planWarfarin({ strength: '25 mg' }, {}).values).toEqual({
      medicationName: 'Warfarin',
      status: 'current',
      strength: '25 mg',
    });
  });

  it('drops the previous strength when only new directions were read', () => {
    expect(planWarfarin({ directions: 'Take 4 tablets' }, {}).values).toEqual({
      medicationName: 'Warfarin',
      status: 'current',
      schedule: 'Take 4 tablets',
    });
  });

  it('keeps the dose when the label differs only in case and spacing', () => {
    const plan = planWarfarin({ strength: '2.5MG', directions: 'TAKE 2 TABLETS AT NIGHT' }, {});

    expect(plan.values.dose).toBe('2 tablets');
  });

  it('keeps the end date of the course that the prescription was filled for', () => {
    const plan = planWarfarin({ fillDate: '2027-01-05' }, { endDate: '2027-01-15' });

    expect(plan.values.endDate).toBe('2027-01-15');
  });

  it('leaves a paused medication paused', () => {
    expect(planWarfarin({}, { status: 'paused' }).values.status).toBe('paused');
  });
});
