import { addDaysToToday, type SampleProfile } from './SampleProfile';
import { ELENA_CONTACT, FAMILY_HEALTH_PLAN } from './sharedValues';

export const daniel: SampleProfile = {
  kind: 'person',
  name: 'Daniel Rivera',
  birthDate: '1983-11-02',
  records: [
    ['emergencyContact', { ...ELENA_CONTACT, relationship: 'Wife' }],
    ['condition', { conditionName: 'High blood pressure', status: 'active' }],
    [
      'medication',
      { medicationName: 'Lisinopril', status: 'current', strength: '10 mg', schedule: 'Morning' },
    ],
    [
      'healthInsurance',
      { ...FAMILY_HEALTH_PLAN, rxBin: '999123', rxPcn: 'EVRX', rxGroup: 'EV2088' },
      { fileNames: ['insurance-card.jpg'] },
    ],
    ['lifeInsurance', { insurer: 'Harborlight Life', policyNumber: 'TL-7740215' }],
    ['vehicleInsurance', { insurer: 'Millbrook Mutual', policyNumber: 'AU-550912' }],
    ['vehicleDetails', { vehicleName: 'Family wagon', color: 'Green', plateNumber: '7KRD482' }],
    [
      'vehicleRegistration',
      { vehicleName: 'Family wagon', plateNumber: '7KRD482', jurisdiction: 'Westmark' },
      { expiresOn: addDaysToToday(81) },
    ],
  ],
};
