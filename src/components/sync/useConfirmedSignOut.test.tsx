import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { createCustomer } from '@test/mutations';
import { renderScreen } from '@test/renderScreen';

import { useConfirmedSignOut } from './useConfirmedSignOut';

function SignOutButton() {
  return <Button label="Sign out" onPress={useConfirmedSignOut()} />;
}

it('signs out at once when everything is sent', async () => {
  const { signOut } = await renderScreen(<SignOutButton />);

  fireEvent.press(screen.getByText('Sign out'));

  await waitFor(() => expect(signOut).toHaveBeenCalled());
});

it('warns about unsent writes first', async () => {
  const { engine, signOut } = await renderScreen(<SignOutButton />, { isOffline: true });
  await act(() => engine.enqueueMutation('customer.create', createCustomer('Dewi')));

  fireEvent.press(screen.getByText('Sign out'));

  expect(await screen.findByText("1 change hasn't been sent")).toBeOnTheScreen();
  expect(signOut).not.toHaveBeenCalled();
});
