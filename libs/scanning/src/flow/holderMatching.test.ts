import { findHolderMismatch, matchProfile } from './holderMatching';

const ELENA = { id: 'elena', kind: 'person', name: 'Elena Rivera', birthDate: '1985-08-14' };
const ZOE = { id: 'zoe', kind: 'person', name: 'Zoë', birthDate: '2017-06-03' };
const ROSA = { id: 'rosa', kind: 'person', name: 'Grandma Rosa', birthDate: null };
const HOME = { id: 'home', kind: 'home', name: 'Rivera', birthDate: null };
const PROFILES = [ELENA, ZOE, ROSA, HOME];

function buildHolder(holderName, holderBirthDate = null) {
  return { holderName, holderBirthDate };
}

describe('matchProfile', () => {
  it('reports a match of both name and birth date', () => {
    expect(matchProfile(PROFILES, buildHolder('Elena Maria Rivera', '1985-08-14'))).toEqual({
      profileId: 'elena',
      isNameMatch: true,
      isBirthDateMatch: true,
    });
  });

  it('matches by birth date alone', () => {
    expect(matchProfile(PROFILES, buildHolder(null, '2017-06-03'))).toEqual({
      profileId: 'zoe',
      isNameMatch: false,
      isBirthDateMatch: true,
    });
  });

  it.each([
    ['Zoe Rivera', 'zoe'],
    ['Rosa Rivera', 'rosa'],
    ['Rivera Elena', 'elena'],
    ['Zoe Elena Rivera', 'zoe'],
  ])('matches %j to %s', (holderName, expected) => {
    expect(matchProfile(PROFILES, buildHolder(holderName)).profileId).toBe(expected);
  });

  it.each(['Daniel Rivera', 'Elena Novak'])(
    'does not match %j by one shared name',
    (holderName) => {
      expect(matchProfile(PROFILES, buildHolder(holderName))).toBeNull();
    },
  );

  it('does not choose between twins by their birth date', () => {
    expect(
      matchProfile([ZOE, { ...ZOE, id: 'leo', name: 'Leo' }], buildHolder(null, '2017-06-03')),
    ).toBeNull();
  });
});

describe('findHolderMismatch', () => {
  it('reports another person’s name', () => {
    expect(findHolderMismatch(ELENA, buildHolder('Daniel Rivera'))).toBe('name');
  });

  it('reports a namesake’s birth date', () => {
    expect(findHolderMismatch(ELENA, buildHolder('Elena Rivera', '1958-02-20'))).toBe('birthDate');
  });

  it('accepts a birth date with the day and month exchanged', () => {
    expect(findHolderMismatch(ZOE, buildHolder('Zoe Rivera', '2017-03-06'))).toBeNull();
  });

  it('accepts a document that names no one', () => {
    expect(findHolderMismatch(ELENA, buildHolder(null))).toBeNull();
  });

  it('accepts a person’s name on a home’s document', () => {
    expect(findHolderMismatch(HOME, buildHolder('Daniel Okafor'))).toBeNull();
  });
});
