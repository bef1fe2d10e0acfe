import type { FailingRefund } from '@marketplace/contract/orders';
import type { Page } from '@playwright/test';
import { goToSection, search, signInAtDesk } from '../backOffice/desk';
import { button } from '../offers/buttons';
import { checkOut, putInCart } from '../orders/buying';
import { uniqueWord } from '../support/people';
import { long } from './support/extremes';
import { expect, stop, test } from './support/tour';

async function stopAtTable(desk: Page, section: string, name: string) {
  await goToSection(desk, section);
  await expect(desk.getByRole('heading', { name: section })).toBeVisible();
  await expect(desk.getByRole('table')).toBeVisible();
  await stop(desk, name);
}

test('the back office', async ({ people, open }) => {
  const word = uniqueWord();
  const [buyer, owner, admin] = await Promise.all([
    people.shopper({ displayName: long.name, walletCents: long.cents }),
    people.owner({ name: `${long.storeName} ${word}`, description: long.text }),
    people.admin(),
  ]);
  await putInCart(buyer, owner, { title: long.title, priceCents: long.cents });
  const order = await checkOut(buyer, 'app_wallet');
  const ticket = await buyer.api.openTicket({ body: { subject: long.title, body: long.text } });
  await admin.api.answerTicket({ params: { id: ticket.id }, body: { body: 'We are on it.' } });

  const desk = await open('/admin');
  await button(desk, 'Sign in').click();
  await expect(desk.getByRole('alert').first()).toBeVisible();
  await stop(desk, 'desk-sign-in');
  await signInAtDesk(desk, admin);

  await button(desk, 'Verified').click();
  await search(desk, word);
  await stop(desk, 'desk-stores');
  await desk.getByRole('table').getByRole('button', { name: 'Suspend' }).click();
  await stop(desk, 'desk-dialog');
  await button(desk, 'Cancel').click();

  await stopAtTable(desk, 'Tickets', 'desk-tickets');
  await stopAtTable(desk, 'People', 'desk-people');
  await stopAtTable(desk, 'Orders', 'desk-orders');
  await stopAtTable(desk, 'Open repairs', 'desk-repairs');
  await stopAtTable(desk, 'Admin actions', 'desk-actions');

  await goToSection(desk, 'Updates');
  await button(desk, 'Send to everybody').click();
  await expect(desk.getByRole('alert')).toBeVisible();
  await stop(desk, 'desk-updates');

  // The demo's payment sandbox never refuses a refund.
  const stuck: FailingRefund = {
    id: order.id,
    orderId: order.id,
    orderNumber: order.number,
    paymentRef: `pay_${order.id}`,
    buyerId: buyer.user.id,
    buyerName: long.name,
    amountCents: long.cents,
    failures: 1,
    lastError: 'The bank refused the refund',
    createdAt: order.createdAt,
  };
  await desk.route('**/api/admin/refunds', (route) =>
    route.fulfill({ json: { items: [stuck], nextCursor: null } }),
  );
  await stopAtTable(desk, 'Failing refunds', 'desk-refunds');

  await desk.getByRole('link', { name: order.number }).click();
  await expect(desk.getByText(long.title)).toBeVisible();
  await stop(desk, 'desk-order');
  await desk.getByRole('link', { name: long.name }).click();
  await expect(desk.getByRole('table')).toBeVisible();
  await stop(desk, 'desk-person');
  await desk.goto(`/admin/tickets/${ticket.id}`);
  await expect(desk.getByText('We are on it.')).toBeVisible();
  await stop(desk, 'desk-ticket');

  await desk.goto(`/admin/orders/${ticket.id}`);
  await expect(desk.getByRole('alert')).toBeVisible();
  await stop(desk, 'desk-not-found');

  await goToSection(desk, 'People');
  await desk.getByRole('searchbox').fill(uniqueWord());
  await desk.keyboard.press('Enter');
  await expect(desk.locator('p.notice')).toBeVisible();
  await stop(desk, 'desk-empty');

  await desk.route('**/api/admin/orders*', () => {});
  await goToSection(desk, 'Orders');
  await expect(desk.getByRole('status', { name: 'Loading' })).toBeVisible();
  await stop(desk, 'desk-loading');

  await desk.context().setOffline(true);
  await goToSection(desk, 'Tickets');
  await expect(desk.getByRole('alert')).toBeVisible();
  await stop(desk, 'desk-offline');
});
