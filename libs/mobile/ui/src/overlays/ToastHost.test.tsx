import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastHost, useShowToast } from './ToastHost';

function showToast(toast) {
  const { result } = renderHook(useShowToast, { wrapper: ToastHost });
  act(() => result.current(toast));
}

afterEach(() => jest.useRealTimers());

it('announces its message', () => {
  showToast({ message: 'Passport saved' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Passport saved');
});

it('runs its action once', () => {
  const onPress = jest.fn();
  showToast({ message: 'Passport deleted', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Undo')).toBeNull();
});

it('closes after 2.5 s', () => {
  jest.useFakeTimers();
  showToast({ message: 'Passport saved' });

  act(() => jest.advanceTimersByTime(2500));

  expect(screen.queryByText('Passport saved')).toBeNull();
});
