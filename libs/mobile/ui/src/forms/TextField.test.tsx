import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

it('announces its error with its label', () => {
  render(<TextField label="Name" value="" error="Enter a name" onChange={jest.fn()} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name: Enter a name');
});

it.each([
  ['phone', 'tel'],
  ['email', 'email'],
  ['decimal', 'decimal'],
])('opens the keyboard for kind %s', (kind, expectedInputMode) => {
  render(<TextField label="Value" kind={kind} value="" onChange={jest.fn()} />);

  expect(screen.getByLabelText('Value')).toHaveProp('inputMode', expectedInputMode);
});
