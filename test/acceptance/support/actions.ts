import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

type Name = string | RegExp;

/** Waits until the control exists and is enabled. A row matches any one of its texts. */
export async function pressControl(role: string, name: Name): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export async function pressButtons(...names: Name[]): Promise<void> {
  for (const name of names) await pressButton(name);
}

export function selectTab(label: string): Promise<void> {
  return pressControl('tab', new RegExp(`^${label}`));
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function chooseDate(label: string, date: string): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  fireEvent.changeText(await screen.findByTestId('datePicker'), date);
  if (Platform.OS === 'ios') await pressButton('Done');
}

/** Ends on the Hidden sections screen. */
export async function hideSection(name: Name): Promise<void> {
  await selectTab('Settings');
  await pressButton('Hidden sections');
  await pressControl('switch', name);
}
