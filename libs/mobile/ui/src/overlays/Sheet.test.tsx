import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Text } from '../content/Text';
import { Sheet } from './Sheet';
import { SheetHost } from './SheetHost';

function renderSheet(onClose = jest.fn()) {
  render(
    <SheetHost>
      <Text>Screen content</Text>
      <Sheet title="Auto-lock" onClose={onClose}>
        <Text>Sheet content</Text>
      </Sheet>
    </SheetHost>,
    { wrapper: GestureHandlerRootView },
  );
}

it('hides the screen below from screen readers', () => {
  renderSheet();

  expect(screen.queryByText('Screen content')).toBeNull();
});

it('closes on a tap outside', () => {
  const onClose = jest.fn();
  renderSheet(onClose);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});
