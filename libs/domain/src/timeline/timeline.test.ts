import { buildTimeline, listTimelineFilters } from './buildTimeline';
import { describeTimelineEntry } from './describeTimelineEntry';

function buildVaccination(overrides = {}) {
  return {
    id: 'vaccination',
    typeCode: 'vaccination',
    values: { vaccineName: 'Flu', administrationDate: '2026-11-18', provider: 'Lakeside' },
    onTimeline: true,
    timelineDate: '2026-11-18',
    createdAt: '2027-01-09T12:00:00.000Z',
    ...overrides,
  };
}

function buildEvent(overrides = {}) {
  return {
    id: 'fall',
    kind: 'fall',
    startDate: '2026-10-03',
    endDate: null,
    notes: '',
    ...overrides,
  };
}

describe('buildTimeline', () => {
  it('interleaves records and events, newest first', () => {
    const events = [buildEvent(), buildEvent({ startDate: '2026-12-01' })];

    const entries = buildTimeline([buildVaccination()], events);

    expect(entries.map(({ date }) => date)).toEqual(['2026-12-01', '2026-11-18', '2026-10-03']);
  });

  it('puts the later of two events of one day first', () => {
    const entries = buildTimeline(
      [],
      [buildEvent(), buildEvent({ id: 'stay', kind: 'hospitalStay' })],
    );

    expect(entries.map(({ id }) => id)).toEqual(['stay', 'fall']);
  });

  it('omits a record that is not flagged', () => {
    expect(buildTimeline([buildVaccination({ onTimeline: false })], [])).toEqual([]);
  });

  it('uses the first date field when timelineDate is null', () => {
    const [entry] = buildTimeline([buildVaccination({ timelineDate: null })], []);

    expect(entry.date).toBe('2026-11-18');
  });
});

describe('listTimelineFilters', () => {
  it('lists each type once, the most frequent first', () => {
    const entries = buildTimeline([buildVaccination()], [buildEvent(), buildEvent()]);

    expect(listTimelineFilters(entries)).toEqual([
      { typeKey: 'fall', label: 'Falls' },
      { typeKey: 'vaccination', label: 'Vaccinations' },
    ]);
  });
});

describe('describeTimelineEntry', () => {
  it('does not repeat the date of a record in its description', () => {
    const [entry] = buildTimeline([buildVaccination()], []);

    expect(describeTimelineEntry(entry)).toEqual({
      dateLabel: 'Nov 18',
      qualifier: 'Vaccination',
      title: 'Flu',
      description: 'Lakeside',
    });
  });

  it.each([
    [null, 'Oct 3', null],
    ['2026-10-03', 'Oct 3', null],
    ['2026-10-07', 'Oct 3 – 7', '4 nights'],
    ['2026-11-02', 'Oct 3 – Nov 2', '30 nights'],
    ['2027-10-04', 'Oct 3 – Oct 4, 2027', '366 nights'],
  ])('describes a hospital stay with endDate %s', (endDate, dateLabel, qualifier) => {
    const [entry] = buildTimeline([], [buildEvent({ kind: 'hospitalStay', endDate })]);

    expect(describeTimelineEntry(entry)).toMatchObject({ dateLabel, qualifier });
  });
});
