import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

import { Sheet, Text, UiProvider } from '.';

function dismissEditedSheet() {
  const onClose = jest.fn();
  render(
    <Sheet visible hasUnsavedChanges title="Discount" onClose={onClose}>
      <Text>Form</Text>
    </Sheet>,
    { wrapper: UiProvider },
  );
  const sheetModal = screen.UNSAFE_getByType(Modal);
  fireEvent(sheetModal, 'requestClose');
  return { onClose, sheetModal };
}

it('nests a confirmation in the open sheet, as iOS requires', () => {
  const { sheetModal } = dismissEditedSheet();

  expect(within(sheetModal).getByText('Discard your changes?')).toBeOnTheScreen();
});

it('shows a confirmation without a second Modal on iOS', () => {
  dismissEditedSheet();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
});

it.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('after %j calls onClose %d times', async (name, expectedCount) => {
  const { onClose } = dismissEditedSheet();

  await act(async () => fireEvent.press(screen.getByRole('button', { name })));

  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});
