import { buildRecognizedPage } from '@hearthfile/test/recognizedPages';

import { extractDocument } from '../extractDocument';
import { parseLicenseBarcode } from './parseLicenseBarcode';

function buildPayload(elements, subfileType = 'DL') {
  return `@\n\x1e\rANSI 636000090001${subfileType}00310200${subfileType}DAQD4820917\n${elements.join('\n')}\r`;
}

it.each([
  ['US', 'DBB03071975'],
  ['Canadian', 'DBB19750307'],
])('reads a %s date', (_, element) => {
  expect(parseLicenseBarcode(buildPayload([element])).readings.birthDate.value).toBe('1975-03-07');
});

it.each([
  [['DCSRIVERA', 'DACELENA', 'DADMARIA']],
  [['DCSRIVERA   ', 'DCTELENA,MARIA', 'DADNONE']],
  [['DAARIVERA,ELENA,MARIA']],
  [['DAAELENA MARIA RIVERA']],
  [['\u0090DAARIVERA, ELENA MARIA']],
])('reads the name from %j', (elements) => {
  expect(parseLicenseBarcode(buildPayload(elements)).readings.holderName.value).toBe(
    'Elena Maria Rivera',
  );
});

it('formats the address without the padding of its ZIP code', () => {
  const { readings } = parseLicenseBarcode(
    buildPayload(['DAG128 ALDER ST', 'DAISALEM', 'DAJOR', 'DAK973010000  ']),
  );

  expect(readings.address.value).toBe('128 ALDER ST\nSALEM, OR 97301');
});

it('recognizes an ID card by its subfile type', () => {
  expect(parseLicenseBarcode(buildPayload(['DCSRIVERA'], 'ID')).typeCode).toBe('identityCard');
});

it('ignores a barcode of another standard', () => {
  expect(parseLicenseBarcode('M1RIVERA/ELENA EABC123 PDXSFO')).toBeUndefined();
});

it('corrects the front of a license with the barcode on its back', () => {
  const front = buildRecognizedPage('DLN D4820977\nEXP 08/14/2027');
  const back = { lines: [], barcodes: [buildPayload(['DAARIVERA,ELENA'])] };

  expect(extractDocument([front, back], 'driversLicense', '2027-01-09').records[0]).toMatchObject({
    values: { fullName: 'Elena Rivera', licenseNumber: 'D4820917' },
    expiresOn: '2027-08-14',
    lowConfidenceKeys: [],
  });
});
