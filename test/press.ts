import { act, fireEvent, screen } from '@testing-library/react-native';

/** Also flushes the updates of an asynchronous handler that needs no timer. */
async function pressByRole(role: 'button' | 'radio', name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressByRole('button', name);
}

export function pressRadio(name: string | RegExp) {
  return pressByRole('radio', name);
}
