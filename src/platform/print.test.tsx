import { printAsync } from 'expo-print';

import { printDocument } from './print';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

it('gives the size and margins of an A4 page in points', async () => {
  await printDocument({ html: '<p>Statement</p>' });

  expect(printAsync).toHaveBeenCalledWith({
    html: '<p>Statement</p>',
    width: 595,
    height: 842,
    margins: { top: 45, right: 45, bottom: 45, left: 45 },
  });
});

it('resolves when the user closes the print dialog', async () => {
  const cancellation = Object.assign(new Error('cancelled'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(cancellation);

  await expect(printDocument({ html: '<p>Statement</p>' })).resolves.toBeUndefined();
});
