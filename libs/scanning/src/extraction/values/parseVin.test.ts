import { parseVin } from './parseVin';

it.each(['2HGFC2F59KH512873', 'VIN 2HGFC2F59 KH512873', '2HGFC2F59KH5I2873'])(
  'confirms %j by its check digit',
  (text) => {
    expect(parseVin(text)).toEqual({ value: '2HGFC2F59KH512873', isConfident: true });
  },
);

it('highlights a number whose check digit does not match', () => {
  expect(parseVin('2HGFC2F59KH512878')).toEqual({ value: '2HGFC2F59KH512878', isConfident: false });
});
