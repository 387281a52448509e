import { addDaysToToday, type SampleRecord } from './SampleProfile';

export const rosaMedicalRecords: SampleRecord[] = [
  ['healthSummary', { allergyStatus: 'hasAllergies', bloodType: 'O+' }],
  [
    'allergy',
    {
      allergen: 'Penicillin',
      allergenType: 'medication',
      severity: 'severe',
      reaction: 'Swelling, trouble breathing',
      treatment: 'Call 911.',
    },
  ],
  [
    'medication',
    {
      medicationName: 'Donepezil',
      status: 'current',
      strength: '5 mg',
      dose: '1 tablet',
      schedule: 'Bedtime',
      indication: 'Memory',
      startDate: addDaysToToday(-52),
    },
    { expiresOn: addDaysToToday(68), timelineDate: addDaysToToday(-52) },
  ],
  [
    'medication',
    {
      medicationName: 'Apixaban',
      status: 'current',
      strength: '2.5 mg',
      dose: '1 tablet',
      schedule: '8 AM and 8 PM',
      indication: 'Blood thinner',
      startDate: addDaysToToday(-94),
    },
    { fileNames: ['prescription-label.jpg'] },
  ],
  [
    'medication',
    {
      medicationName: 'Acetaminophen',
      status: 'asNeeded',
      strength: '500 mg',
      dose: '1 tablet',
      schedule: 'At most 4 a day',
      indication: 'Wrist pain',
    },
  ],
  [
    'medication',
    {
      medicationName: 'Warfarin',
      status: 'stopped',
      strength: '2 mg',
      startDate: addDaysToToday(-2867),
      endDate: addDaysToToday(-94),
    },
  ],
  [
    'condition',
    { conditionName: 'Alzheimer’s disease', status: 'active', diagnosisDate: addDaysToToday(-480) },
  ],
  [
    'condition',
    {
      conditionName: 'Atrial fibrillation',
      status: 'active',
      diagnosisDate: addDaysToToday(-2867),
    },
  ],
  [
    'procedure',
    {
      procedureName: 'Cataract surgery',
      procedureDate: addDaysToToday(-940),
      bodySite: 'Right eye',
    },
    { timelineDate: addDaysToToday(-940) },
  ],
  [
    'healthcareProvider',
    {
      providerName: 'Dr. Amara Osei',
      role: 'primaryCare',
      practiceName: 'Lakeside Family Practice',
      phone: '(555) 010-0168',
    },
  ],
  [
    'healthcareProvider',
    {
      providerName: 'Dr. Wen Zhao',
      role: 'specialist',
      specialty: 'Cardiology',
      phone: '(555) 010-0184',
    },
  ],
  ['assistiveDevice', { deviceType: 'Hearing aids', supplies: 'Size 312 batteries' }],
];
