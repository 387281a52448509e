import { selectExpiredPoints } from './retention';

/** Takes `[localDate, overrides]` oldest first, and numbers the points from 1. */
function listExpiredSequences(today, entries) {
  const points = entries.map(([localDate, overrides], index) => ({
    sequence: index + 1,
    header: { localDate },
    isUploaded: true,
    isPreRestore: false,
    ...overrides,
  }));
  return selectExpiredPoints(points.reverse(), today)
    .map((point) => point.sequence)
    .reverse();
}

function repeatEntry(count, localDate, overrides) {
  return Array(count).fill([localDate, overrides]);
}

const TODAY = '2027-07-08';
/** Ten points that fill the recent slots, and make yesterday the previous day of use. */
const RECENT_ENTRIES = [['2027-07-07'], ...repeatEntry(9, TODAY)];

describe('invariant 7: retention', () => {
  it('keeps the 10 highest sequence numbers of one day', () => {
    expect(listExpiredSequences(TODAY, repeatEntry(12, TODAY))).toEqual([1, 2]);
  });

  it('keeps the 10 highest sequence numbers at any age', () => {
    expect(listExpiredSequences(TODAY, [...repeatEntry(9, '2020-01-01'), ['2027-07-07']])).toEqual(
      [],
    );
  });

  it('keeps only the last point of an earlier day', () => {
    expect(
      listExpiredSequences(TODAY, [...repeatEntry(3, '2027-06-01'), ...RECENT_ENTRIES]),
    ).toEqual([1, 2]);
  });

  it('keeps a daily point for 180 days and not for 181', () => {
    expect(
      listExpiredSequences(TODAY, [['2027-01-08'], ['2027-01-09'], ...RECENT_ENTRIES]),
    ).toEqual([1]);
  });

  it('keeps a point taken before a restore for 180 days and not for 181', () => {
    const entries = [
      ['2027-01-08', { isPreRestore: true }],
      ['2027-01-09', { isPreRestore: true }],
      ['2027-01-09'],
      ...RECENT_ENTRIES,
    ];

    expect(listExpiredSequences(TODAY, entries)).toEqual([1]);
  });

  it('keeps every newer point that waits, without counting it', () => {
    expect(
      listExpiredSequences(TODAY, [
        ...RECENT_ENTRIES,
        ...repeatEntry(12, TODAY, { isUploaded: false }),
      ]),
    ).toEqual([]);
  });

  it('drops a waiting point that is older than an uploaded one', () => {
    expect(listExpiredSequences(TODAY, [[TODAY, { isUploaded: false }], [TODAY]])).toEqual([1]);
  });

  it('prunes nothing by age 31 days after the previous day of use', () => {
    expect(
      listExpiredSequences(TODAY, [['2026-01-01'], ['2027-06-07'], ...repeatEntry(10, TODAY)]),
    ).toEqual([]);
  });

  it('prunes by age 30 days after the previous day of use', () => {
    expect(
      listExpiredSequences(TODAY, [['2026-01-01'], ['2027-06-08'], ...repeatEntry(10, TODAY)]),
    ).toEqual([1]);
  });

  it('keeps every daily point when the clock is set back', () => {
    expect(
      listExpiredSequences('2001-01-01', [
        ['2027-06-01'],
        ['2027-06-02'],
        ...repeatEntry(10, '2001-01-01'),
      ]),
    ).toEqual([]);
  });
});
