import { groupByPeriod, groupByPhone } from './groupRestorePoints';

function buildPoint(installationId, localTime) {
  const header = localTime ? { createdAt: new Date(localTime).toISOString() } : null;
  return { installationId, isFromThisPhone: installationId === 'own', header };
}

function listSectionTitles(points, offer = null) {
  return groupByPeriod(groupByPhone(points, offer), '2027-01-09').map((section) => section.title);
}

const OWN_POINT = buildPoint('own', '2027-01-09T09:39');
const OTHER_POINT = buildPoint('other', '2026-12-28T18:47');

it('has a section for today and one for each month', () => {
  const points = [
    OWN_POINT,
    buildPoint('own', '2027-01-08T23:59'),
    buildPoint('own', '2026-12-02T19:31'),
  ];

  expect(listSectionTitles(points)).toEqual(['Today', 'January 2027', 'December 2026']);
});

it('lists this phone first, then the other phones from the most recent', () => {
  expect(
    listSectionTitles([buildPoint('oldest', '2025-03-01T12:00'), OTHER_POINT, OWN_POINT]),
  ).toEqual(['This phone · Today', 'Other phone 1 · December 2026', 'Other phone 2 · March 2025']);
});

it('lists the phone of an open offer before this phone', () => {
  expect(listSectionTitles([OWN_POINT, OTHER_POINT], OTHER_POINT)).toEqual([
    'Other phone · December 2026',
    'This phone · Today',
  ]);
});

it('keeps a point whose header cannot be read', () => {
  expect(listSectionTitles([buildPoint('other', null)])).toEqual(['Date unknown']);
});
