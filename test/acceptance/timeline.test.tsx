import { getSamplePath } from '@hearthfile/dev/samples/getSamplePath';
import { screen } from '@testing-library/react-native';

import { buildEvent, buildProfile, buildRecord } from '../builders';
import { chooseDate, enterText, pressButton, pressButtons, pressControl } from './support/actions';
import { openAppWithVault } from './support/app';

const MEDICATION = {
  typeCode: 'medication',
  values: { medicationName: 'Donepezil', status: 'current', startDate: '2025-11-18' },
};

async function openProfile(...events) {
  const phone = await openAppWithVault(async (vault) => {
    const { id } = await vault.profiles.saveProfile(buildProfile({ name: 'Rosa Rivera' }));
    await vault.records.saveRecord(buildRecord(id, MEDICATION));
    for (const event of events) await vault.events.saveEvent(buildEvent(id, event));
  });
  await pressButton('Rosa Rivera');
  return phone;
}

async function openFallEventForm() {
  await pressButtons('Timeline', 'Add event');
  await pressControl('radio', 'Fall');
  await chooseDate('Started', '2025-10-03');
}

function listEntryTitles() {
  return screen.getAllByText(/^(Donepezil|Fall|Hospital stay)$/).map((text) => text.props.children);
}

it('acceptance check 7: a flagged medication and a fall are on the timeline in date order', async () => {
  await openProfile();
  await pressButtons('Medical', 'Donepezil', 'Edit');
  await pressControl('checkbox', 'Add to timeline');
  await pressButtons('Save', /Medical$/, /Rosa$/);

  await openFallEventForm();
  await pressButton('Save');

  await screen.findByText('Oct 3');
  expect(listEntryTitles()).toEqual(['Donepezil', 'Fall']);
});

it('filters by type', async () => {
  await openProfile({ kind: 'fall' }, { kind: 'hospitalStay' });
  await pressButton('Timeline');

  await pressControl('radio', 'Falls');

  expect(listEntryTitles()).toEqual(['Fall']);
});

it('refuses an end before the start', async () => {
  await openProfile();
  await openFallEventForm();
  await chooseDate('Ended', '2025-10-01');

  await pressButton('Save');

  expect(await screen.findByText('Choose Oct 3, 2025 or later')).toBeVisible();
});

it('saves an attachment with an event', async () => {
  const phone = await openProfile();
  phone.filePicker.enqueueFiles(getSamplePath('blank-photo.jpg'));
  await openFallEventForm();
  await pressButtons('Add a document', 'Take a photo');
  await screen.findByLabelText('Open blank-photo.jpg');

  await pressButton('Save');

  expect(await screen.findByText('Oct 3 · 1 document')).toBeVisible();
});

describe('a stored event with edited notes', () => {
  beforeEach(async () => {
    await openProfile({ notes: 'Slipped' });
    await pressButtons('Timeline', 'Slipped');
    await enterText('Notes', 'Slipped on the back steps');
  });

  it('shows them after saving', async () => {
    await pressButton('Save');

    expect(await screen.findByText('Slipped on the back steps')).toBeVisible();
  });

  it('is deleted after one confirmation', async () => {
    await pressButtons('Delete', 'Delete event');

    expect(await screen.findByText('No history yet')).toBeVisible();
  });

  it('returns as it was stored when its deletion is undone', async () => {
    await pressButtons('Delete', 'Delete event');
    await screen.findByText('No history yet');

    await pressButton('Undo');

    expect(await screen.findByText('Slipped')).toBeVisible();
  });
});
