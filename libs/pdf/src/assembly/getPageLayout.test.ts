import { getPageLayout } from './getPageLayout';

it.each(['US', 'CA', 'MX'])('uses Letter for regionCode %s', (regionCode) => {
  expect(getPageLayout(regionCode)).toMatchObject({ width: 612, height: 792 });
});

it.each(['GB', 'JP', null])('uses A4 for regionCode %s', (regionCode) => {
  expect(getPageLayout(regionCode)).toMatchObject({ width: 595, height: 842 });
});
