import { RECORD_TYPES } from './recordTypes';
import { searchRecordTypes } from './searchRecordTypes';

function searchCodes(query, filters = {}) {
  const groups = searchRecordTypes({ kind: null, hiddenCategories: [], query, ...filters });
  return groups.flatMap(({ recordTypes }) => recordTypes.map(({ code }) => code));
}

describe('searchRecordTypes', () => {
  it('returns every type for a blank query', () => {
    expect(searchCodes(' ')).toHaveLength(175);
  });

  it('groups by category in the order of the profile kind', () => {
    const groups = searchRecordTypes({ kind: 'pet', hiddenCategories: [], query: '' });

    expect(groups.map(({ category }) => category)).toEqual([
      'petCare',
      'medical',
      'insurance',
      'travel',
      'legal',
    ]);
  });

  it.each([
    ["driver's license", 'driversLicense'],
    ['licence drivers', 'driversLicense'],
    ['PÁSSP', 'passport'],
    ['shots', 'vaccination'],
    ['immunizations', 'vaccination'],
    ['D.N.R.', 'resuscitationOrder'],
    ['ssn', 'socialInsuranceNumber'],
    ['car insurance', 'vehicleInsurance'],
    ['wifi', 'wifiNetwork'],
    ['x ray', 'imagingStudy'],
    ['will', 'will'],
  ])('ranks first for %j the type %s', (query, expected) => {
    expect(searchCodes(query)[0]).toBe(expected);
  });

  it('matches the category label', () => {
    expect(searchCodes('legal')).toHaveLength(22);
  });

  it('finds every type by its own label', () => {
    expect(RECORD_TYPES.filter(({ code, label }) => !searchCodes(label).includes(code))).toEqual(
      [],
    );
  });

  it('omits the types of other profile kinds', () => {
    expect(searchCodes('passport', { kind: 'pet' })).toEqual(['petTravelDocument']);
  });

  it('omits hidden categories', () => {
    expect(searchCodes('school', { hiddenCategories: ['school'] })).toEqual([]);
  });

  it('returns nothing when one word has no match', () => {
    expect(searchCodes('passport zebra')).toEqual([]);
  });
});
