import { describeDocument } from './describeDocument';

it.each([
  [{ mime: 'application/pdf', pageCount: 4 }, 'PDF, 4 pages'],
  [{ mime: 'application/pdf', pageCount: null }, 'PDF, needs a password'],
  [{ mime: 'image/jpeg', createdAt: '2027-01-09T12:00:00' }, 'Today'],
  [{ mime: 'image/jpeg', createdAt: '2027-01-02T12:00:00' }, 'Jan 2'],
  [{ mime: 'image/jpeg', createdAt: '2026-12-28T12:00:00' }, 'Dec 28, 2026'],
])('describes %j as %s', (document, expected) => {
  expect(describeDocument(document, '2027-01-09')).toBe(expected);
});
