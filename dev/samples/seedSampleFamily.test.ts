import {
  createFieldValuesSchema,
  getRecordType,
  getReminderUrgency,
  getToday,
  toFieldInputs,
} from '@hearthfile/domain';
import { createTestPhone } from '@hearthfile/test/createTestPhone';
import { openVault } from '@hearthfile/vault';

import { SAMPLE_FAMILY } from './family';
import { seedSampleFamily } from './seedSampleFamily';

const RECORDS = SAMPLE_FAMILY.flatMap(({ kind, records }) =>
  records.map(([typeCode, values, options]) => ({
    kind,
    recordType: getRecordType(typeCode),
    values,
    ...options,
  })),
);

describe('the sample records', () => {
  it('have the values that the record editor would save', () => {
    const parsedValues = RECORDS.map(({ recordType, values }) =>
      createFieldValuesSchema(recordType).parse(toFieldInputs(recordType, values)),
    );

    expect(parsedValues).toEqual(RECORDS.map(({ values }) => values));
  });

  it('have types that apply to their profile kind', () => {
    expect(RECORDS.filter(({ recordType, kind }) => !recordType.appliesTo.includes(kind))).toEqual(
      [],
    );
  });

  it('expire only when their type can', () => {
    expect(RECORDS.filter(({ recordType, expiresOn }) => expiresOn && !recordType.expiry)).toEqual(
      [],
    );
  });

  it('are on the timeline only when their type is eligible', () => {
    expect(
      RECORDS.filter(
        ({ recordType, timelineDate }) => timelineDate && !recordType.isTimelineEligible,
      ),
    ).toEqual([]);
  });
});

describe('the seeded vault', () => {
  let vault;

  beforeAll(async () => {
    const { services } = createTestPhone();
    await seedSampleFamily(services);
    vault = await openVault(services);
  });

  it.each([
    ['overdue', 'rabiesCertificate'],
    ['dueNow', 'passport'],
  ])('has one %s reminder', async (urgency, typeCode) => {
    const reminders = await vault.reminders.listReminders();

    expect(
      reminders.filter((reminder) => getReminderUrgency(reminder, getToday()) === urgency),
    ).toMatchObject([{ typeCode }]);
  });

  it('has two revisions of the home insurance', async () => {
    const home = (await vault.profiles.listProfiles()).find(({ kind }) => kind === 'home');
    const [record] = await vault.records.listRecords(home.id, ['homeInsurance']);

    const { revisions } = await vault.records.getRecordDetail(record.id);

    expect(revisions.map(({ values }) => values.deductible)).toEqual(['$1,500', '$1,000']);
  });
});
