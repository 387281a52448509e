import { screen } from '@testing-library/react-native';

import { buildDocument, buildEvent, buildProfile, buildRecord } from '../builders';
import { enterText, hideSection, pressButton, pressButtons, selectTab } from './support/actions';
import { openAppWithVault } from './support/app';

function openAppWithProfile(seedProfile) {
  return openAppWithVault(async (vault) => {
    const { id } = await vault.profiles.saveProfile(buildProfile());
    await seedProfile(vault, id);
  });
}

function openAppWithRecords(...overridesList) {
  return openAppWithProfile((vault, profileId) =>
    vault.records.saveRecords(overridesList.map((overrides) => buildRecord(profileId, overrides))),
  );
}

async function enterSearchQuery(text) {
  await selectTab('Search');
  await enterText('Search everything', text);
}

describe('acceptance check 8: with the School section hidden', () => {
  beforeEach(async () => {
    await openAppWithRecords({
      typeCode: 'campRegistration',
      values: { campName: 'Camp Pinecrest' },
    });
    await hideSection('School');
  });

  it('the type picker has no school type', async () => {
    await selectTab('Home');
    await pressButtons('Maya Rivera', 'Add record');

    await enterText('Search record types', 'school bus');

    expect(await screen.findByText('No record type matches')).toBeVisible();
  });

  it('Search still finds an existing school record', async () => {
    await enterSearchQuery('pinecrest');

    expect(await screen.findByText('Camp Pinecrest')).toBeVisible();
  });
});

it('lists a result under its profile', async () => {
  await openAppWithRecords({});

  await enterSearchQuery('passport');

  expect(await screen.findByRole('heading', { name: 'Maya Rivera' })).toBeVisible();
});

it('opens a record that was found by a masked number', async () => {
  await openAppWithRecords({ values: { surname: 'Rivera', passportNumber: 'B00055421' } });
  await enterSearchQuery('b0005');

  await pressButton('Passport number: •••• 5421');

  expect(await screen.findByText('Change history')).toBeVisible();
});

it('leads from recognized text through the document to its event', async () => {
  const document = buildDocument('%PDF', {
    mime: 'application/pdf',
    fileName: 'Summary.pdf',
    ocrText: 'Lakeside General',
  });
  await openAppWithProfile((vault, profileId) =>
    vault.events.saveEvent(buildEvent(profileId, { notes: 'Slipped', attachments: [document] })),
  );
  await enterSearchQuery('lakeside');

  await pressButtons('Summary.pdf', 'Open event');

  expect(await screen.findByDisplayValue('Slipped')).toBeVisible();
});

it('shows the empty state when nothing matches', async () => {
  await openAppWithRecords({});

  await enterSearchQuery('zebra');

  expect(await screen.findByText(/^Nothing matches “zebra”/)).toBeVisible();
});

describe('with more matches than the limit', () => {
  beforeEach(async () => {
    await openAppWithRecords(...Array(21).fill({}));
    await enterSearchQuery('passport');
  });

  it('shows the truncation notice', async () => {
    expect(await screen.findByText('Showing the 20 best matches')).toBeVisible();
  });

  it('loads the rest on request', async () => {
    await pressButton('Show more');

    expect(await screen.findByText('21')).toBeVisible();
  });
});

it('retries a failed search', async () => {
  const phone = await openAppWithRecords({});
  await enterSearchQuery('zebra');
  await screen.findByText('No results');
  const executeSpy = jest
    .spyOn(phone.services.sqlDatabase, 'execute')
    .mockRejectedValue(new Error('I/O error'));
  await enterText('Search everything', 'passport');
  await screen.findByText('Couldn’t load this');
  executeSpy.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Passport' })).toBeVisible();
});
