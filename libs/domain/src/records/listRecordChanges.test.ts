import { formatChangedValue, listRecordChanges } from './listRecordChanges';

const content = { values: { policyNumber: 'HO-318852' }, expiresOn: '2027-06-01', notes: '' };
const record = { typeCode: 'homeInsurance', ...content };

function buildRevision(overrides) {
  return { id: 'revision', changedAt: '2026-06-02T19:14:00Z', ...content, ...overrides };
}

function listFieldChanges(previousContent) {
  return listRecordChanges(record, [buildRevision(previousContent)])[0].changes;
}

describe('listRecordChanges', () => {
  it('compares each revision with the content that replaced it', () => {
    const revisions = [
      buildRevision({ id: 'newer', values: { policyNumber: 'HO-220417' } }),
      buildRevision({ id: 'older', values: { policyNumber: 'HO-100001' } }),
    ];

    expect(listRecordChanges(record, revisions)).toMatchObject([
      { id: 'newer', changes: [{ previousValue: 'HO-220417', nextValue: 'HO-318852' }] },
      { id: 'older', changes: [{ previousValue: 'HO-100001', nextValue: 'HO-220417' }] },
    ]);
  });

  it('represents an empty value as null', () => {
    expect(listFieldChanges({ values: { deductible: '$1,000' } })).toMatchObject([
      { label: 'Policy number', previousValue: null, nextValue: 'HO-318852' },
      { label: 'Deductible', previousValue: '$1,000', nextValue: null },
    ]);
  });

  it('includes a changed expiry', () => {
    expect(listFieldChanges({ expiresOn: '2026-06-01' })).toEqual([
      {
        key: 'expiresOn',
        label: 'Expires',
        field: null,
        previousValue: 'Jun 1, 2026',
        nextValue: 'Jun 1, 2027',
      },
    ]);
  });

  it('includes changed notes', () => {
    expect(listFieldChanges({ notes: 'Paid yearly' })).toEqual([
      { key: 'notes', label: 'Notes', field: null, previousValue: 'Paid yearly', nextValue: null },
    ]);
  });

  it('omits a revision with identical content', () => {
    expect(listRecordChanges(record, [buildRevision({})])).toEqual([]);
  });
});

describe('formatChangedValue', () => {
  const [change] = listFieldChanges({ values: { policyNumber: 'HO-220417' } });

  it('masks a sensitive value by default', () => {
    expect(formatChangedValue(change, change.previousValue)).toBe('•••• 0417');
  });

  it('returns a sensitive value when isRevealed', () => {
    expect(formatChangedValue(change, change.previousValue, { isRevealed: true })).toBe(
      'HO-220417',
    );
  });
});
