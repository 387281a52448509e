import { readPdfPages } from '../pdf/readPdfPages';
import { getControl, tapButtons } from './support/actions';
import { expect, test } from './support/fixtures';

/** Dates in the sample family are relative to the current date. */
const DATE_PATTERN = /[A-Z][a-z]{2} \d{1,2}, \d{4}/g;

test('acceptance check 9: the shared PDF has only Allergies and Medications', async ({
  page,
  phone,
}) => {
  await phone.openSampleFamily();
  await tapButtons(page, 'Rosa Rivera', 'Share');

  await getControl(page, 'radio', 'Choose parts').click();
  await tapButtons(page, 'Choose from Medical');
  await getControl(page, 'checkbox', 'Allergies').click();
  await getControl(page, 'checkbox', 'Medications').click();
  await tapButtons(page, 'Share PDF');

  await expect.poll(() => phone.services.shareSheet.sharedFiles.length).toBe(1);
  const pdfPages = await readPdfPages(phone.services.shareSheet.sharedFiles[0].bytes);
  expect(pdfPages.map(({ bodyText }) => bodyText.replace(DATE_PATTERN, 'DATE'))).toEqual([
    'RR RECORDS Rosa Rivera Born DATE · Includes: Allergies, Medications ' +
      'Allergies ALLERGEN SEVERITY REACTION ' +
      'Penicillin Severe Swelling, trouble breathing Type of allergy: Medication What to do: Call 911. ' +
      'Current medications MEDICATION DOSE WHEN FOR ' +
      'Donepezil 5 mg 1 tablet Bedtime Memory Start date: DATE Refill by: DATE ' +
      'Apixaban 2.5 mg 1 tablet 8 AM and 8 PM Blood thinner Start date: DATE ' +
      'Acetaminophen 500 mg 1 tablet As needed · At most 4 a day Wrist pain ' +
      'Stopped medications MEDICATION STATUS STARTED STOPPED ' +
      'Warfarin 2 mg No longer taken DATE DATE',
  ]);
});
