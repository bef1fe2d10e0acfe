import { button } from '../offers/buttons';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/journey';
import { sendOffer } from '../support/people';
import { decide, laptop, signInAtDesk } from './desk';

test('a sender contests a payment in person, and support answers', async ({ people, open }) => {
  const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
  const { id, title } = await sendOffer(sender, owner);
  await owner.api.acceptOffer({ params: { id } });
  await owner.api.settleOffer({ params: { id }, body: { method: 'in_person' } });
  const subject = `Payment from ${owner.store.name} for ${title}`;

  const phone = await open(`/offers/${id}`, { as: sender });
  await button(phone, 'Not paid? Write to support').click();
  await expect(phone.getByLabel('Subject')).toHaveValue(subject);
  await button(phone, 'Send').click();
  await expect(phone.getByText('Fill this in.')).toBeVisible();
  await phone.getByRole('textbox', { name: 'Message' }).fill('I got <b>nothing</b>.');

  await button(phone, 'Back').click();
  await expect(phone.getByText('Leave without saving?')).toBeVisible();
  await button(phone, 'Cancel').click();
  await phone.context().setOffline(true);
  await expect(button(phone, 'Send')).toBeDisabled();
  await phone.context().setOffline(false);
  await expect(button(phone, 'Send')).toBeEnabled();
  await button(phone, 'Send').click();
  await expect(phone.getByText('Waiting for support')).toBeVisible();

  const desk = await open('/admin/tickets', laptop);
  await signInAtDesk(desk, await people.admin());
  await desk.getByRole('link', { name: subject }).click();
  await expect(desk.getByText('I got <b>nothing</b>.')).toBeVisible();
  await desk.getByLabel('Answer').fill('On which day did you hand it over?');
  await button(desk, 'Send answer').click();
  await expect(phone.getByText('On which day did you hand it over?')).toBeVisible();

  await phone.getByLabel('Your reply').fill('On Monday.');
  await button(phone, 'Send').click();
  await expect(phone.getByLabel('Your reply')).toHaveValue('');
  await desk.reload();
  await expect(desk.getByText('On Monday.')).toBeVisible();
  await expectAccessible(desk);

  await decide(desk, 'Close ticket', 'Close ticket');
  await expect(phone.getByText('This request is closed.')).toBeVisible();
  await phone.goto('/profile');
  await button(phone, 'Support').click();
  await expect(button(phone, subject)).toContainText('Closed');
});
