import { act, fireEvent, screen } from '@testing-library/react-native';

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Presses a control and lets the work that it starts settle. */
export async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function pressRadio(name: string | RegExp): Promise<void> {
  return pressControl('radio', name);
}
