import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildProfile, buildRecord } from '../builders';
import {
  enterText,
  hideSection,
  pressButton,
  pressButtons,
  pressControl,
  selectTab,
} from './support/actions';
import { openAppWithVault } from './support/app';
import { getPrintedText } from './support/getPrintedText';

const PET_RECORDS = [
  { typeCode: 'emergencyContact', values: { fullName: 'Elena Rivera', phone: '(555) 010-0142' } },
  { typeCode: 'medication', values: { medicationName: 'Carprofen', status: 'current' } },
  { typeCode: 'microchip', values: { registry: 'PetFind', chipNumber: '985000000001234' } },
];

async function seedVault(vault) {
  const { id } = await vault.profiles.saveProfile(
    buildProfile({ kind: 'pet', name: 'Biscuit', species: 'Dog' }),
  );
  await vault.records.saveRecords(PET_RECORDS.map((record) => buildRecord(id, record)));
}

async function openShortcut(label) {
  const phone = await openAppWithVault(seedVault);
  await pressButtons('Biscuit', label);
  return phone;
}

describe('the guide builder', () => {
  it('sends the guide to the printer', async () => {
    const phone = await openShortcut('Print guide');

    await pressButtons('Preview guide', 'Print');

    expect(phone.printer.printJobs[0].jobName).toMatch(
      /^Biscuit - Pet Care Guide - \d{4}-\d{2}-\d{2}$/,
    );
  });

  it('prints the note for the sitter', async () => {
    const phone = await openShortcut('Print guide');

    await enterText('Note for the sitter', 'Back on Sunday.');
    await pressButtons('Preview guide', 'Print');

    expect(getPrintedText(phone)).toContain('A note from the family Back on Sunday.');
  });

  it('omits an unchecked section', async () => {
    const phone = await openShortcut('Print guide');

    await pressControl('checkbox', 'Contacts');
    await pressButtons('Preview guide', 'Print');

    expect(getPrintedText(phone).match(/Elena|Carprofen/g)).toEqual(['Carprofen']);
  });

  it('returns from Add with the section checked', async () => {
    await openShortcut('Print guide');

    await pressButton('Add to Emergency steps');
    await enterText('Situation', 'If he eats chocolate');
    await enterText('What to do', 'Call the vet.');
    await pressButton('Save');

    expect(await screen.findByRole('checkbox', { name: 'If he eats chocolate' })).toBeChecked();
  });

  it('asks before discarding a note', async () => {
    await openShortcut('Print guide');
    await enterText('Note for the sitter', 'Back on Sunday.');

    await pressButton('Cancel');

    expect(await screen.findByText('Discard your note?')).toBeOnTheScreen();
  });

  it('prints medications when the Medical category is hidden', async () => {
    const phone = await openAppWithVault(seedVault);
    await hideSection(/Medical/);

    await selectTab('Home');
    await pressButtons('Biscuit', 'Print guide', 'Preview guide', 'Print');

    expect(getPrintedText(phone)).toContain('Carprofen');
  });
});

describe('the emergency summary', () => {
  it('shows "Not recorded" when there is no allergy record', async () => {
    await openShortcut('Emergency');

    expect(await screen.findByText('Not recorded')).toBeVisible();
  });

  it('calls a contact', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openShortcut('Emergency');

    await pressButton('Call Elena Rivera');

    expect(openUrl).toHaveBeenCalledWith('tel:5550100142');
  });

  it('prints an identifier in full when its switch is on', async () => {
    const phone = await openShortcut('Emergency');

    await pressControl('switch', 'Show ID numbers and codes');
    await pressButtons('Print or share', 'Print');

    expect(getPrintedText(phone)).toContain('Microchip number: 985000000001234');
  });
});
