import { screen, waitFor } from '@testing-library/react-native';

import {
  addRecord,
  createFamilyPhone,
  createPoint,
  findDocumentChunkPath,
  flipLastBit,
  PASSPORT_SCAN,
} from '../backup';
import { buildEvent } from '../builders';
import { pressButton, pressButtons, pressControl } from './support/actions';
import {
  createBackedUpPhone,
  holdDriveCalls,
  openSettings,
  POINT_ROW_NAME,
} from './support/backup';

it('recovers a deleted record and keeps a newer one', async () => {
  const phone = await createBackedUpPhone();
  await phone.vault.deletions.deleteRecord(phone.recordId);
  await addRecord(phone);
  await createPoint(phone);
  await openSettings(phone);

  await pressButtons('Restore points', POINT_ROW_NAME, 'Bring back only deleted items');
  await pressControl('checkbox', 'Passport');
  await pressButton('Bring back 1 item');

  expect(await screen.findByText('2 records')).toBeOnTheScreen();
});

describe('with a deleted document whose chunk is damaged', () => {
  beforeEach(async () => {
    const phone = await createFamilyPhone();
    const { documents, deletions, events } = phone.vault;
    const event = await events.saveEvent(buildEvent(phone.profileId));
    await createPoint(phone);
    const [document] = await documents.findDocumentsBySha256(PASSPORT_SCAN.sha256);
    await deletions.deleteDocument(document.id);
    await deletions.deleteEvent(event.id);
    await createPoint(phone);
    flipLastBit(findDocumentChunkPath(phone));

    await openSettings(phone);
    await pressButtons('Restore points', POINT_ROW_NAME, 'Bring back only deleted items');
    await pressControl('checkbox', 'Passport.jpg');
  });

  it('offers no skip button when nothing else is selected', async () => {
    await pressButton('Bring back 1 item');

    await screen.findByText('1 document can’t be restored');
    expect(screen.queryByText('Bring back the rest')).toBeNull();
  });

  it('does not count the skipped document as brought back', async () => {
    await pressControl('checkbox', 'Fall');

    await pressButtons('Bring back 2 items', 'Bring back the rest');

    expect(await screen.findByText('Brought back 1 item')).toBeOnTheScreen();
  });
});

it('keeps the screen on while items are recovered', async () => {
  const phone = await createBackedUpPhone();
  await phone.vault.deletions.deleteRecord(phone.recordId);
  await createPoint(phone);
  await openSettings(phone);
  await pressButtons('Restore points', POINT_ROW_NAME, 'Bring back only deleted items');
  await pressControl('checkbox', 'Passport');
  const spy = jest.spyOn(phone.systemSettings, 'setScreenKeptOn');
  const releaseDownloads = holdDriveCalls(phone, 'get');

  await pressButton('Bring back 1 item');
  await screen.findByText('0 of 1 document');
  releaseDownloads();

  await screen.findByText('Brought back 1 item');
  await waitFor(() => expect(spy.mock.calls).toEqual([[true], [false]]));
});
