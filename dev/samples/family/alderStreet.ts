import { addDaysToToday, type SampleProfile } from './SampleProfile';
import { HOME_ADDRESS } from './sharedValues';

export const alderStreet: SampleProfile = {
  kind: 'home',
  name: 'Alder Street',
  records: [
    ['propertyDetails', { address: HOME_ADDRESS, tenure: 'owned', constructionYear: '1962' }],
    [
      'homeInsurance',
      {
        insurer: 'Millbrook Mutual',
        policyNumber: 'HO-220417',
        deductible: '$1,000',
        claimsPhone: '(555) 010-0112',
      },
      {
        expiresOn: addDaysToToday(-222),
        edits: [
          { values: { deductible: '$1,500' } },
          { values: { policyNumber: 'HO-318852' }, expiresOn: addDaysToToday(143) },
        ],
      },
    ],
    ['mortgage', { lender: 'Westmark Savings', loanNumber: '0048210937', paymentAmount: '$1,840' }],
    ['utilityShutoff', { utilityType: 'water', location: 'Basement, red lever under the stairs' }],
    ['utilityShutoff', { utilityType: 'gas', location: 'At the meter, by the side gate' }],
    ['wifiNetwork', { networkName: 'Alder Guest', password: 'sample-beagle-128' }],
    [
      'appliance',
      { applianceName: 'Dishwasher', model: 'DW-450', serialNumber: 'SN48820317' },
      { expiresOn: addDaysToToday(520) },
    ],
    [
      'homeServiceProvider',
      { providerName: 'Okafor & Sons', trade: 'Plumber', phone: '(555) 010-0109' },
    ],
    ['evacuationPlan', { meetingLocation: 'The oak tree across the street' }],
    ['householdInstruction', { topic: 'Trash and recycling', schedule: 'Tuesday night' }],
  ],
};
