import { addDaysToToday, type SampleProfile } from './SampleProfile';
import { DANIEL_CONTACT, ELENA_CONTACT, FAMILY_HEALTH_PLAN } from './sharedValues';

export const maya: SampleProfile = {
  kind: 'person',
  name: 'Maya Rivera',
  birthDate: '2017-06-03',
  records: [
    ['emergencyContact', { ...ELENA_CONTACT, relationship: 'Mother', callOrder: 1 }],
    ['emergencyContact', { ...DANIEL_CONTACT, relationship: 'Father', callOrder: 2 }],
    ['allergy', { allergen: 'Cashews', severity: 'moderate', reaction: 'Hives, itchy mouth' }],
    [
      'condition',
      { conditionName: 'Asthma', status: 'active', diagnosisDate: addDaysToToday(-1030) },
      { timelineDate: addDaysToToday(-1030) },
    ],
    [
      'medication',
      { medicationName: 'Albuterol', status: 'asNeeded', dose: '2 puffs', indication: 'Wheezing' },
    ],
    [
      'vaccination',
      { vaccineName: 'Influenza', administrationDate: '2026-10-20', lotNumber: 'F9637E' },
      { timelineDate: '2026-10-20', fileNames: ['vaccination-record.jpg'] },
    ],
    [
      'healthcareProvider',
      {
        providerName: 'Dr. Priya Nair',
        role: 'primaryCare',
        practiceName: 'Willow Pediatrics',
        phone: '(555) 010-0131',
      },
    ],
    [
      'emergencyProcedure',
      {
        scenario: 'If she is wheezing',
        steps: '1. Sit her upright.\n2. Give 2 puffs of the blue inhaler.\n3. Call Elena.',
        emergencyCallCriteria: 'She cannot finish a sentence, or her lips look blue.',
      },
    ],
    ['sleepRoutine', { bedtime: '8:30 PM', bedtimeSteps: 'Teeth, one chapter, night light on' }],
    ['healthInsurance', FAMILY_HEALTH_PLAN, { fileNames: ['insurance-card.jpg'] }],
    [
      'passport',
      {
        surname: 'Rivera',
        givenNames: 'Maya',
        passportNumber: 'X57364821',
        issuingCountry: 'Utopia',
        issueDate: '2022-01-30',
      },
      {
        expiresOn: addDaysToToday(20),
        fileNames: ['passport.jpg'],
        notes: 'Both parents need to come to the renewal appointment.',
      },
    ],
    [
      'schoolEnrollment',
      { schoolName: 'Willow Elementary', gradeLevel: '4th grade', teacher: 'Ms. O’Brien' },
    ],
    [
      'pickupAuthorization',
      { fullName: 'Zoë Nguyen', permission: 'allowed', relationship: 'Babysitter' },
    ],
    ['extracurricularActivity', { activityName: 'Swim team', schedule: 'Tuesdays at 4 PM' }],
  ],
};
