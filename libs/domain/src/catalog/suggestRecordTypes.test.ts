import { PROFILE_KINDS } from '../entities/profile';
import { listCategories } from './categories';
import { getRecordType } from './recordTypes';
import { SUGGESTIONS } from './suggestions';
import { suggestRecordTypes } from './suggestRecordTypes';

const child = { kind: 'person', birthDate: '2017-03-01' };
const adult = { kind: 'person', birthDate: '1985-06-15' };
const senior = { kind: 'person', birthDate: '1948-05-22' };

function suggestCodes(profile, overrides = {}) {
  const query = { profile, existingTypeCodes: [], hiddenCategories: [], today: '2027-01-09' };
  return suggestRecordTypes({ ...query, ...overrides }).map(({ code }) => code);
}

describe('suggestRecordTypes', () => {
  it.each([
    ['a child', child, ['emergencyContact', 'healthInsurance', 'birthCertificate']],
    ['an adult', adult, ['emergencyContact', 'healthInsurance', 'driversLicense']],
    ['a senior', senior, ['emergencyContact', 'healthInsurance', 'medication']],
  ])('suggests by age for %s', (_, profile, expected) => {
    expect(suggestCodes(profile)).toEqual(expected);
  });

  it('prefers types without an age limit when birthDate is null', () => {
    expect(suggestCodes({ kind: 'person', birthDate: null })).toEqual([
      'emergencyContact',
      'healthInsurance',
      'healthSummary',
    ]);
  });

  it('omits existing types', () => {
    expect(suggestCodes(adult, { existingTypeCodes: ['emergencyContact'] })).toEqual([
      'healthInsurance',
      'driversLicense',
      'healthSummary',
    ]);
  });

  it('omits hidden categories', () => {
    expect(suggestCodes(adult, { hiddenCategories: ['medical'] })).toEqual([
      'healthInsurance',
      'driversLicense',
      'passport',
    ]);
  });

  it('restricts the result to a category', () => {
    expect(suggestCodes(child, { category: 'id' })).toEqual([
      'birthCertificate',
      'passport',
      'socialInsuranceNumber',
    ]);
  });

  it('suggests no school enrollment for a senior', () => {
    expect(suggestCodes(senior, { category: 'school' })).toEqual(['diploma']);
  });

  it.each(PROFILE_KINDS)('has a suggestion in every category of a %s', (kind) => {
    const emptyCategories = listCategories(kind, []).filter(
      (category) => suggestCodes({ kind, birthDate: null }, { category }).length === 0,
    );

    expect(emptyCategories).toEqual([]);
  });

  it.each(PROFILE_KINDS)('suggests only types that apply to a %s', (kind) => {
    expect(
      SUGGESTIONS[kind].filter(({ typeCode }) => !getRecordType(typeCode).appliesTo.includes(kind)),
    ).toEqual([]);
  });
});
