import { addDaysToToday, type SampleProfile } from './SampleProfile';
import { DANIEL_CONTACT, ELENA_CONTACT } from './sharedValues';

export const biscuit: SampleProfile = {
  kind: 'pet',
  name: 'Biscuit',
  birthDate: '2020-09-12',
  species: 'Dog',
  records: [
    ['petDetails', { breed: 'Beagle', sex: 'male', colorAndMarkings: 'Tan and white' }],
    ['petWeight', { measurementDate: addDaysToToday(-60), weight: 26, weightUnit: 'lb' }],
    ['emergencyContact', { ...ELENA_CONTACT, relationship: 'Owner', callOrder: 1 }],
    ['emergencyContact', { ...DANIEL_CONTACT, relationship: 'Owner', callOrder: 2 }],
    [
      'veterinarian',
      {
        clinicName: 'Lakeside Animal Clinic',
        phone: '(555) 010-0177',
        openingHours: '8 AM to 6 PM',
      },
    ],
    [
      'emergencyVeterinarian',
      {
        clinicName: 'Northgate Emergency Vet',
        phone: '(555) 010-0190',
        address: '40 Mill Road',
        openingHours: 'Open all night',
      },
    ],
    [
      'allergy',
      {
        allergen: 'Chicken',
        reaction: 'Itchy skin and vomiting',
        treatment: 'Check treat labels.',
      },
    ],
    [
      'medication',
      {
        medicationName: 'Carprofen',
        status: 'current',
        strength: '25 mg',
        dose: '1 chew',
        schedule: 'With breakfast',
        indication: 'Sore hip',
      },
      { timelineDate: addDaysToToday(-60) },
    ],
    [
      'petFeeding',
      {
        foodName: 'Salmon kibble',
        portionPerMeal: '1 cup',
        mealTimes: '7 AM and 6 PM',
        storageLocation: 'Blue bin in the pantry',
      },
    ],
    ['dailyRoutine', { timeOfDay: '7:30 AM', activity: '30-minute walk, always on the leash' }],
    [
      'dailyRoutine',
      { timeOfDay: '9:30 PM', activity: 'Last trip outside, sleeps in the kitchen' },
    ],
    [
      'rabiesCertificate',
      { administrationDate: addDaysToToday(-1102), tagNumber: '24-3817', validityYears: 3 },
      { expiresOn: addDaysToToday(-6), fileNames: ['rabies-certificate.jpg'] },
    ],
    ['microchip', { registry: 'Westmark Pet Registry', chipNumber: '999000004172635' }],
  ],
};
