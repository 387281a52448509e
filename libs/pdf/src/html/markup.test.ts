import fc from 'fast-check';

import { markup } from './markup';

it('escapes an interpolated string', () => {
  expect(String(markup`<p>${'give if <70 & drowsy'}</p>`)).toBe(
    '<p>give if &lt;70 &amp; drowsy</p>',
  );
});

it('escapes the strings in an array', () => {
  expect(String(markup`${['<script>', ['"']]}`)).toBe('&lt;script&gt;&quot;');
});

it('does not escape nested markup again', () => {
  expect(String(markup`<p>${markup`<b>${'&'}</b>`}</p>`)).toBe('<p><b>&amp;</b></p>');
});

it('omits false, null and undefined, but not 0', () => {
  expect(String(markup`${false}${null}${undefined}${0}`)).toBe('0');
});

it('never lets a string open a tag or close an attribute', () => {
  fc.assert(
    fc.property(fc.string(), (text) => !/[<>"']/.test(String(markup`${text}`))),
    { seed: 6 },
  );
});
