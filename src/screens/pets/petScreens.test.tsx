import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PetPicker } from '@/components/pets/PetPicker';
import { pickPhoto } from '@/platform/pickPhoto';
import { buildRecord } from '@test/records';
import { renderScreen } from '@test/renderScreen';

import { PetDetailScreen } from './PetDetailScreen';
import { PetFormScreen } from './PetFormScreen';

jest.mock('@/platform/pickPhoto', () => ({ pickPhoto: jest.fn() }));

const dewi = buildRecord('customer', { name: 'Dewi Lestari' });
const bruno = buildRecord('pet', {
  name: 'Bruno',
  customerId: dewi.id,
  birthDate: '2022-03-17',
  alerts: 'Allergic to penicillin',
});
const milo = buildRecord('pet', { name: 'Milo', customerId: dewi.id, deceased: true });
const records = { customer: [dewi], pet: [bruno, milo] };
const params = { petId: bruno.id };

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('PetDetailScreen', () => {
  it('shows the alerts', async () => {
    await renderScreen(PetDetailScreen, { records, params });

    expect(screen.getByText('Allergic to penicillin')).toBeOnTheScreen();
  });

  it('counts only completed years of age', async () => {
    await renderScreen(PetDetailScreen, { records, params });

    expect(screen.getByText('3 years')).toBeOnTheScreen();
  });

  it('offers no booking for a deceased pet', async () => {
    await renderScreen(PetDetailScreen, { records, params: { petId: milo.id } });

    expect(screen.queryByRole('button', { name: 'New booking' })).toBeNull();
  });
});

describe('PetPicker', () => {
  it('lists only living pets', async () => {
    await renderScreen(<PetPicker visible onSelect={jest.fn()} onClose={jest.fn()} />, { records });

    expect(screen.getByText('Bruno')).toBeOnTheScreen();
    expect(screen.queryByText('Milo')).toBeNull();
  });
});

describe('PetFormScreen', () => {
  it('asks for the owner', async () => {
    await renderScreen(PetFormScreen, { records });

    pressButton('Save');

    expect(await screen.findByText('Choose the owner.')).toBeOnTheScreen();
  });

  it('uploads a new photo under the URL that the pet gets', async () => {
    jest
      .mocked(pickPhoto)
      .mockResolvedValue({ status: 'picked', bytes: new Uint8Array([1]), uri: 'file:///a.jpg' });
    const { server } = await renderScreen(PetFormScreen, { records, params });

    pressButton('Add photo');
    pressButton(/Take a photo/);
    await screen.findByRole('button', { name: 'Change photo' });
    pressButton('Save');

    await waitFor(() => {
      const photoUrl = server.requests.find(({ method }) => method === 'PUT')?.path;
      expect(server.mutations[0]?.payload).toEqual({ id: bruno.id, photoUrl });
    });
  });

  it('offers files or skipping when the camera is denied', async () => {
    jest.mocked(pickPhoto).mockResolvedValue({ status: 'permissionDenied' });
    await renderScreen(PetFormScreen, { records, params });

    pressButton('Add photo');
    pressButton(/Take a photo/);

    expect(await screen.findByRole('button', { name: /Choose from files/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
  });
});
