import { rosaMedicalRecords } from './rosaMedicalRecords';
import { addDaysToToday, type SampleProfile } from './SampleProfile';
import { ELENA_CONTACT } from './sharedValues';

export const rosa: SampleProfile = {
  kind: 'person',
  name: 'Rosa Rivera',
  birthDate: '1948-05-22',
  records: [
    ...rosaMedicalRecords,
    ['emergencyContact', { ...ELENA_CONTACT, relationship: 'Daughter' }],
    [
      'emergencyProcedure',
      {
        scenario: 'If she falls',
        steps:
          '1. Do not lift her.\n2. If she hit her head, call 911: she takes a blood thinner.\n3. Call Elena.',
      },
    ],
    ['personalBackground', { preferredName: 'Rosita', interests: 'Boleros, dominoes, her roses' }],
    [
      'dailyRoutine',
      { timeOfDay: '7:30 AM', activity: 'Breakfast by the window, hearing aids in first' },
    ],
    ['dailyRoutine', { timeOfDay: '2:00 PM', activity: 'Short walk with the walker' }],
    ['dailyRoutine', { timeOfDay: '9:00 PM', activity: 'Bed, hall light left on' }],
    [
      'calmingStrategy',
      {
        trigger: 'Late afternoon',
        calmingTechniques: 'Close the curtains and bring out the photo album.',
      },
    ],
    ['feedingPlan', { diet: 'Low salt', assistance: 'Cut up meat: her left hand is still weak.' }],
    [
      'healthInsurance',
      { insurer: 'Westmark Health', memberId: 'EVH305527731' },
      { expiresOn: addDaysToToday(356) },
    ],
    ['dentalInsurance', { insurer: 'Brightwater Dental', memberId: 'BD-2209148' }],
    ['longTermCareInsurance', { insurer: 'Harborlight Life', policyNumber: 'LTC-118305' }],
    [
      'identityCard',
      { fullName: 'Rosa Rivera', documentNumber: 'S2291046', jurisdiction: 'Westmark' },
      { expiresOn: addDaysToToday(864) },
    ],
    ['will', { originalLocation: 'Fire safe in the study', executor: 'Elena Rivera' }],
    [
      'healthcareProxy',
      { agentName: 'Elena Rivera', agentPhone: ELENA_CONTACT.phone, relationship: 'Daughter' },
    ],
  ],
  events: [
    {
      kind: 'cognitiveChange',
      startDate: addDaysToToday(-637),
      notes: 'Began repeating questions',
    },
    { kind: 'fall', startDate: addDaysToToday(-98), notes: 'Slipped on the back steps' },
    {
      kind: 'hospitalStay',
      startDate: addDaysToToday(-98),
      endDate: addDaysToToday(-94),
      notes: 'Wrist surgery at Lakeside General',
      fileNames: ['discharge-summary.pdf'],
    },
  ],
};
