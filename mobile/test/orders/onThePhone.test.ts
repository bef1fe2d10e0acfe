import { orderRoutes } from '@marketplace/contract/orders';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openAuthSessionAsync } from 'expo-web-browser';
import app from '../../app.json';
import { download } from '../../src/api/client';
import { handOverPdf } from '../../src/lib/handOverPdf';
import { visitPaymentPage } from '../../src/lib/paymentPage';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function receiptAnsweredWith(status: number, type: string, body: string, length = body.length) {
  const bytes = Uint8Array.from(body, (letter) => letter.charCodeAt(0));
  const answer = {
    status,
    headers: new Map([
      ['content-type', type],
      ['content-length', String(length)],
    ]),
    text: async () => body,
    arrayBuffer: async () => bytes.buffer,
  };
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(answer as unknown as Response);
  return download(orderRoutes.readReceipt, { params: { id: 'order' } });
}

test('the payment page closes when it returns to the scheme that the app registers', async () => {
  await visitPaymentPage('https://pay.example/1');
  const [page, returnUrl] = jest.mocked(openAuthSessionAsync).mock.calls[0]!;
  expect([page, returnUrl]).toEqual(['https://pay.example/1', `${app.expo.scheme}://orders`]);
});

test('a receipt reaches the share sheet byte for byte, also the second time', async () => {
  for (const content of ['%PDF-\xff', '%PDF-\x80']) {
    await handOverPdf('Receipt 1', await receiptAnsweredWith(200, 'application/pdf', content));
    const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
    expect(String.fromCharCode(...(await new File(uri).bytes()))).toBe(content);
    expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  }
});

test("neither a refusal nor a Wi-Fi network's sign-in page is saved as a receipt", async () => {
  const refusal = JSON.stringify({ code: 'orders.noReceipt', message: 'Not paid' });
  await expect(receiptAnsweredWith(409, 'application/json', refusal)).rejects.toThrow('Not paid');
  await expect(receiptAnsweredWith(200, 'text/html', '<html>')).rejects.toThrow('No answer came');
});

test('a receipt that Android hands over cut off is not saved', async () => {
  await expect(receiptAnsweredWith(200, 'application/pdf', '%PDF-', 900)).rejects.toThrow(
    'No answer came',
  );
});
