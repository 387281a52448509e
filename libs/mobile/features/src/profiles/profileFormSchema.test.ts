import { profileFormSchema, toProfileFormInputs } from './profileFormSchema';

function parseProfile(profile) {
  return profileFormSchema.safeParse(toProfileFormInputs(profile));
}

it('removes stray spaces from the name', () => {
  expect(parseProfile({ name: '  Maya   Rivera ' }).data.name).toBe('Maya Rivera');
});

it.each([
  [{ name: '   ' }, 'Enter a name'],
  [{ name: 'a'.repeat(81) }, 'Use 80 characters or fewer'],
  [{ name: 'Maya', birthDate: '2999-01-01' }, 'Choose today or an earlier day'],
])('rejects %j', (profile, expectedMessage) => {
  expect(parseProfile(profile).error.issues).toMatchObject([{ message: expectedMessage }]);
});

it('drops the species and birth date of a home', () => {
  const { data } = parseProfile({
    kind: 'home',
    name: 'Alder Street',
    species: 'Dog',
    birthDate: '2020-04-02',
  });

  expect(data).toMatchObject({ species: null, birthDate: null });
});
