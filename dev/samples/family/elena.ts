import { addDaysToToday, type SampleProfile } from './SampleProfile';
import { DANIEL_CONTACT, FAMILY_HEALTH_PLAN, HOME_ADDRESS } from './sharedValues';

export const elena: SampleProfile = {
  kind: 'person',
  name: 'Elena Rivera',
  birthDate: '1985-08-14',
  records: [
    ['healthSummary', { allergyStatus: 'noneKnown', medicationStatus: 'none', bloodType: 'O+' }],
    ['emergencyContact', { ...DANIEL_CONTACT, relationship: 'Husband' }],
    ['healthInsurance', FAMILY_HEALTH_PLAN],
    [
      'driversLicense',
      {
        fullName: 'Elena Rivera',
        licenseNumber: 'D4820917',
        jurisdiction: 'Westmark',
        birthDate: '1985-08-14',
        issueDate: '2022-03-04',
        licenseClass: 'C',
        address: HOME_ADDRESS,
      },
      {
        expiresOn: addDaysToToday(217),
        fileNames: ['drivers-license-front.jpg', 'drivers-license-back.jpg'],
      },
    ],
    [
      'membershipCard',
      { organization: 'Harbor Science Museum', memberNumber: '00731942' },
      { expiresOn: addDaysToToday(1515), fileNames: ['membership-card.jpg'] },
    ],
    ['employment', { employer: 'Northgate Library', jobTitle: 'Branch manager' }],
    [
      'trustedTraveler',
      { programName: 'Trusted traveler', travelerNumber: '981204476' },
      { expiresOn: addDaysToToday(389) },
    ],
    ['loyaltyProgram', { programName: 'Bluebird Air Miles', memberNumber: '004418273' }],
    ['will', { originalLocation: 'Fire safe in the study', executor: 'Daniel Rivera' }],
  ],
};
