import {
  buildContent,
  buildStoredProfile,
  buildStoredRecord,
  TODAY,
} from '@hearthfile/test/pdf/buildContent';
import { listPrintoutLines } from '@hearthfile/test/pdf/listPrintoutLines';

import { buildEmergencySummary } from './buildEmergencySummary';

function buildSummary(records, overrides = {}) {
  return buildEmergencySummary(buildContent(records, overrides), {
    today: TODAY,
    isRevealed: false,
  });
}

it('prints "Not recorded" for the allergies and medications of an empty profile', () => {
  expect(listPrintoutLines(buildSummary([]))).toEqual([
    '# Allergies',
    'Not recorded',
    '# Current medications',
    'Not recorded',
  ]);
});

it('lists allergies, contacts, medications, conditions, directives and insurance in that order', () => {
  const records = [
    buildStoredRecord('passport', { surname: 'Rivera' }),
    buildStoredRecord('healthInsurance', { insurer: 'Evergreen', memberId: 'EVG-1234-7731' }),
    buildStoredRecord('resuscitationOrder', { formName: 'POLST', cprDecision: 'doNotAttemptCpr' }),
    buildStoredRecord('condition', { conditionName: 'Asthma', status: 'active' }),
    buildStoredRecord('rescueMedication', { medicationName: 'Albuterol' }),
    buildStoredRecord('emergencyContact', { fullName: 'Elena Rivera', phone: '555-0142' }),
    buildStoredRecord('allergy', { allergen: 'Latex' }),
  ];

  expect(listPrintoutLines(buildSummary(records))).toEqual([
    '! Allergic to Latex',
    '# Who to call',
    'Elena Rivera | 555-0142',
    '# Current medications',
    'Albuterol | In an emergency',
    '# Conditions',
    'Asthma',
    '# Directives',
    'Do not attempt CPR | Form name: POLST',
    '# Insurance',
    'Evergreen | Member ID: •••• 7731',
  ]);
});

it('prints criticalAlerts as an alert', () => {
  const record = buildStoredRecord('healthSummary', {
    allergyStatus: 'unknown',
    criticalAlerts: 'Takes a blood thinner',
  });

  expect(listPrintoutLines(buildSummary([record]))).toContain(
    '! What responders must know | Takes a blood thinner',
  );
});

it('omits a resolved condition', () => {
  const record = buildStoredRecord('condition', { conditionName: 'Pneumonia', status: 'resolved' });

  expect(listPrintoutLines(buildSummary([record]))).not.toContain('# Conditions');
});

it('has the age, birth date and blood type in the subtitle', () => {
  const record = buildStoredRecord('healthSummary', { allergyStatus: 'unknown', bloodType: 'O+' });
  const profile = buildStoredProfile({ birthDate: '1948-05-22' });

  expect(buildSummary([record], { profile }).subtitle).toBe(
    '78 years · Born May 22, 1948 · Blood type O+',
  );
});

it('lists the emergency vet of a pet', () => {
  const record = buildStoredRecord('emergencyVeterinarian', {
    clinicName: 'Northgate',
    phone: '555-0190',
  });
  const profile = buildStoredProfile({ kind: 'pet' });

  expect(listPrintoutLines(buildSummary([record], { profile }))).toContain(
    'Northgate | Emergency vet | 555-0190',
  );
});
