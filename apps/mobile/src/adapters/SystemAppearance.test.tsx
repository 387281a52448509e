import { render } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { Appearance } from 'react-native';

import { SystemAppearance } from './SystemAppearance';

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies a change of the preference to %s as the scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(noop);
  const { rerender } = render(<SystemAppearance preference="light" />);

  rerender(<SystemAppearance preference={preference} />);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
