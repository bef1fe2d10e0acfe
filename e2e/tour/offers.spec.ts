import { sendOffer } from '../support/people';
import { blank, expect, stop, stopsBeforeData, test } from './support/tour';
import { euros } from './support/words';

test('an offer', async ({ people, visit }) => {
  const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
  const { id } = await sendOffer(sender, owner);
  const page = await visit(blank, sender);
  await stopsBeforeData(page, 'offer', { path: `/offers/${id}`, read: /api\/offers\// });
  await expect(page.getByText(euros(6000)).first()).toBeVisible();
  await stop(page, 'offer-submitted');
});
