import { expect, type Locator, type Page } from '@playwright/test';
import { addPhotos, expectUploaded, uploadsUnderWay } from '../sell/sellForm';
import { composer } from '../support/chat';
import { sendOffer, uniqueWord, uploadPhoto, type People, type Person } from '../support/people';
import { drawnPhotos } from '../support/photos';
import { addProduct } from '../support/products';
import { fieldsRendered, openWatched, rowsRendered, rowTitle, scrollTo } from './probe';

// The journey plays these on short lists and the benchmark on long ones.

interface Stage {
  people: People;
  phoneOf: (person: Person) => Promise<Page>;
  rowCount: number;
}

/** For each thing done, the rows or fields that it rendered although they had not changed. */
type Needless = Record<string, (number | string)[]>;

/** One after another, so that row 1 is the oldest. */
async function makeRows<Row>(count: number, make: (title: string) => Promise<Row>): Promise<Row[]> {
  const rows: Row[] = [];
  for (let number = 1; number <= count; number++) rows.push(await make(rowTitle(number)));
  return rows;
}

function shownRow(page: Page, number: number): Locator {
  return page.getByText(rowTitle(number)).filter({ visible: true });
}

/** Goes to the last row and back to the first, and gives the rows that rendered twice on the way. */
async function scrollThrough(
  page: Page,
  first: number,
  last: number,
  up = false,
): Promise<number[]> {
  const screens = up ? -0.5 : 0.5;
  await shownRow(page, first).waitFor();
  const { all, again } = await rowsRendered(page, () => scrollTo(page, last, screens));
  expect(all, 'the rows that came into view').toContain(last);
  await scrollTo(page, first, -10_000 * screens);
  return again;
}

/** The rows already shown that render again, besides the changed one. */
async function bystanders(
  page: Page,
  act: () => Promise<unknown>,
  changed?: number,
): Promise<number[]> {
  const { all, again } = await rowsRendered(page, act);
  if (changed) expect(all, 'the changed row').toContain(changed);
  return again.filter((row) => row !== changed);
}

async function productGrid({ people, phoneOf, rowCount }: Stage): Promise<Needless> {
  const [shopper, owner] = await Promise.all([people.shopper(), people.owner()]);
  const word = uniqueWord();
  const imageKeys = [await uploadPhoto(owner)];
  await makeRows(rowCount, (title) => addProduct(owner, { title: `${title} ${word}`, imageKeys }));
  const page = await phoneOf(shopper);
  await openWatched(page, `/search?q=${word}`);

  const scrolling = await scrollThrough(page, rowCount, 1);
  const tile = page.getByRole('link', { name: rowTitle(rowCount) }).locator('..');
  const putOneInCart = async (): Promise<void> => {
    await tile.getByRole('button', { name: 'Add to cart' }).click();
    await page.getByText('Added to').waitFor();
  };
  return { scrolling, 'adding one to the cart': await bystanders(page, putOneInCart, rowCount) };
}

async function storeInbox({ people, phoneOf, rowCount }: Stage): Promise<Needless> {
  const [sender, owner] = await Promise.all([people.shopper(), people.owner()]);
  const imageKeys = [await uploadPhoto(sender)];
  const offers = await makeRows(rowCount, (title) =>
    sendOffer(sender, owner, { title, imageKeys }),
  );
  const page = await phoneOf(owner);
  await openWatched(page, '/my-store/offers');

  const scrolling = await scrollThrough(page, 1, rowCount);
  const withdraw = async (): Promise<void> => {
    await sender.api.withdrawOffer({ params: { id: offers[1]!.id }, body: {} });
    await shownRow(page, 2).waitFor({ state: 'hidden' });
  };
  return { scrolling, 'one offer withdrawn': await bystanders(page, withdraw) };
}

async function chatThread({ people, phoneOf, rowCount }: Stage): Promise<Needless> {
  const [buyer, owner] = await Promise.all([people.shopper(), people.owner()]);
  const { id } = await buyer.api.openConversation({
    body: { contextType: 'none', storeId: owner.store.id },
  });
  const write = (text: string): Promise<unknown> =>
    buyer.api.sendMessage({ params: { id }, body: { text } });
  await makeRows(rowCount, write);
  const page = await phoneOf(owner);
  await openWatched(page, `/messages/${id}`);

  const scrolling = await scrollThrough(page, rowCount, 1, true);
  const receive = async (): Promise<void> => {
    await write(rowTitle(rowCount + 1));
    await shownRow(page, rowCount + 1).waitFor();
  };
  return {
    scrolling,
    'one new message': await bystanders(page, receive, rowCount + 1),
    typing: await bystanders(page, () => composer(page).pressSequentially('Is Sunday fine?')),
  };
}

async function sellForm({ people, phoneOf }: Stage): Promise<Needless> {
  const page = await phoneOf(await people.shopper());
  await openWatched(page, '/sell');
  const title = page.getByLabel('Title');
  const inputs: Parameters<typeof fieldsRendered>[1] = [title, page.getByLabel('Asking price')];
  async function besides(changed: string[], act: () => Promise<unknown>): Promise<string[]> {
    const rendered = await fieldsRendered(page, inputs, act);
    expect(rendered, 'the changed fields').toEqual(expect.arrayContaining(changed));
    return rendered.filter((label) => !changed.includes(label));
  }

  // The first letter makes it a draft, which adds the button that discards one.
  await page.getByRole('radio', { name: 'Phones' }).waitFor();
  await title.pressSequentially('F');
  const typing = await besides(['Title'], () => title.pressSequentially('airphone 5'));

  let letUploadsGo = (): void => undefined;
  const held = new Promise<void>((resolve) => (letUploadsGo = resolve));
  await page.route('**/api/media', (route) => held.then(() => route.continue()));
  await addPhotos(page, await drawnPhotos(3));
  await uploadsUnderWay(page).first().waitFor();
  const uploading = await besides(['Title'], async () => {
    await title.pressSequentially(', 256 GB');
    letUploadsGo();
    await title.pressSequentially(', sky blue');
    await expectUploaded(page, 3);
  });
  return { typing, 'typing while photos upload': uploading.filter((one) => one !== 'Photos') };
}

export const scenes = {
  'product grid': productGrid,
  'store inbox': storeInbox,
  'chat thread': chatThread,
  'sell form': sellForm,
};
