import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the enabled control with `role` and `name`, and presses it. */
export async function pressControl(role: string | RegExp, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

/** Waits for the text field with `label`, and replaces its text. */
export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export function openTab(name: string): Promise<void> {
  // React Navigation gives a tab the role `button` on iOS.
  return pressControl(/^(button|tab)$/, name);
}
