import { isRecordTypeCode } from '@hearthfile/domain';
import { buildRecognizedPage } from '@hearthfile/test/recognizedPages';

import { classifyDocument } from './classifyDocument';
import { CUES_BY_TYPE_CODE } from './typeCues';

it.each([
  ['driversLicense', 'DRIVER’S\nLICENSE'],
  ['driversLicense', 'PERMIS DE CONDUIRE'],
  ['passport', 'B000554212UTO4105224F3401088<<<<<<<<<<<<<<06'],
  ['identityCard', 'IDENTIFICATION CARD\n4a ISS   4b EXP   HGT   EYES   DONOR'],
  ['healthInsurance', 'Member ID: 482915506\nGroup: 208841\nRxBIN: 999123'],
  ['publicHealthCoverage', 'MEDICARE HEALTH INSURANCE'],
  ['vehicleInsurance', 'INSURANCE IDENTIFICATION CARD\nPolicy number   VIN'],
  ['prescription', 'APIXABAN 2.5 MG\nTake 1 tablet twice daily'],
  ['vaccination', 'DTaP   05/16/2018\nMMR   04/22/2019\nPolio   05/16/2018'],
  ['petVaccination', 'Vaccination record\nSpecies: Feline\nFVRCP'],
  ['rabiesCertificate', 'Rabies Vaccination Certificate\nSpecies: Dog'],
  ['birthCertificate', 'CERTIFICATE OF LIVE BIRTH'],
  ['roadsideAssistance', 'Roadside Assistance'],
])('suggests %s for %j', (expected, layout) => {
  expect(classifyDocument([buildRecognizedPage(layout)])).toBe(expected);
});

it.each([
  '',
  'Milk\nEggs\nTotal 12.40',
  'Please remember to bring the birth certificate with you on the first day',
])('suggests nothing for %j', (layout) => {
  expect(classifyDocument([buildRecognizedPage(layout)])).toBeNull();
});

it('has cues only for types of the catalog', () => {
  expect(Object.keys(CUES_BY_TYPE_CODE).filter((code) => !isRecordTypeCode(code))).toEqual([]);
});
