import { screen, waitFor } from '@testing-library/react-native';

import { printDocument, shareDocument } from '@/platform/print';
import { pressButton, pressRadio } from '@test/interactions';
import { renderScreen } from '@test/renderScreen';
import { buildSaleRecord } from '@test/sales';

import { ReceiptScreen } from './ReceiptScreen';

jest.mock('@/platform/print', () => ({ printDocument: jest.fn(), shareDocument: jest.fn() }));

function renderReceipt() {
  const sale = buildSaleRecord();
  return renderScreen(ReceiptScreen, {
    isOffline: true,
    params: { saleId: sale.id },
    records: { sale: [sale] },
  });
}

it('leads with the change', async () => {
  await renderReceipt();

  expect(await screen.findByText('Change Rp 28,000')).toBeOnTheScreen();
});

it('prints on the chosen paper', async () => {
  await renderReceipt();
  await pressButton(/^Paper size/);
  await pressRadio('58 mm');
  await screen.findByRole('button', { name: 'Paper size: 58 mm' });

  await pressButton('Print');

  expect(jest.mocked(printDocument).mock.lastCall).toMatchObject([
    { html: expect.stringContaining('222,000'), pageSize: { widthMm: 58 } },
  ]);
});

it('shares the receipt under its number', async () => {
  await renderReceipt();

  await pressButton('Share');

  await waitFor(() => expect(shareDocument).toHaveBeenCalledWith(expect.anything(), 'KMG-A-0001'));
});
