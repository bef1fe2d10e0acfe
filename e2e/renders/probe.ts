import type { Locator, Page } from '@playwright/test';

// Listens to React as its DevTools do, which works on the release build. A text or an input counts
// as rendered when a commit gave it new props, whether or not anything on the screen changed.

interface Render {
  element: Element;
  /** The number of the row that it is in. */
  row: number | undefined;
  /** Its row read the same the last time. Lists also reuse their elements for other rows. */
  again: boolean;
}
declare const renders: Render[];

export const rowTitle = (number: number): string => `Row #${number}.`;

// As text, since it runs in the page before the app does.
const keepRenders = `{
  window.renders = [];
  window.rowsIn = (element) =>
    [...element.textContent.matchAll(/Row #(\\d+)\\./g)].map(([, number]) => Number(number));
  const rowAround = (element) => {
    const { parentElement: parent } = element;
    return parent && rowsIn(parent).length < 2 ? rowAround(parent) : element;
  };
  const lastTexts = new WeakMap();
  const note = (element) => {
    const around = rowAround(element);
    const again = lastTexts.get(element) === around.textContent;
    renders.push({ element, row: rowsIn(around)[0], again });
    lastTexts.set(element, around.textContent);
  };
  const visit = (first) => {
    for (let fiber = first; fiber; fiber = fiber.sibling) {
      const { alternate, child, memoizedProps: props, stateNode: node } = fiber;
      const isLeaf = node instanceof Element && (typeof props.children === 'string' || 'value' in props);
      // The screens underneath are hidden, but still there.
      if (isLeaf && props !== alternate?.memoizedProps && node.checkVisibility()) note(node);
      if (child !== alternate?.child) visit(child);
    }
  };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
}`;
declare const rowsIn: (element: Element) => number[];

export async function openWatched(page: Page, path: string): Promise<void> {
  await page.addInitScript(keepRenders);
  // What the app reads as it starts may render anything, and is not what is counted.
  await page.goto(path, { waitUntil: 'networkidle' });
}

/** Waits until nothing has rendered for a while, so that late renders are counted too. */
async function settle(page: Page): Promise<void> {
  const count = (): Promise<number> => page.evaluate(() => renders.length);
  for (let before = -1; before !== (before = await count());) await page.waitForTimeout(400);
}

async function watch(page: Page, act: () => Promise<unknown>): Promise<void> {
  await settle(page);
  await page.evaluate(() => (renders.length = 0));
  await act();
  await settle(page);
}

/** The rows that `act` renders, and those of them that read as they did before. */
export async function rowsRendered(
  page: Page,
  act: () => Promise<unknown>,
): Promise<{ all: number[]; again: number[] }> {
  await watch(page, act);
  return page.evaluate(() => ({
    all: [...new Set(renders.flatMap(({ row }) => row ?? []))],
    again: [...new Set(renders.flatMap(({ row, again }) => (again && row) || []))],
  }));
}

/** The labels of the fields that `act` renders, in the form that has these two inputs. */
export async function fieldsRendered(
  page: Page,
  inputs: [Locator, Locator],
  act: () => Promise<unknown>,
): Promise<string[]> {
  await watch(page, act);
  return page.evaluate(
    ([one, another]) => {
      let form: Element = one!;
      while (!form.contains(another!)) form = form.parentElement!;
      const labels = renders
        .filter(({ element }) => element.isConnected)
        .map(({ element }) => [...form.children].find((one) => one.contains(element)) ?? element)
        .map((field) => (field as HTMLElement).innerText.split('\n')[0]!);
      return [...new Set(labels)];
    },
    await Promise.all(inputs.map((input) => input.elementHandle())),
  );
}

/** Moves the list by this many screens, again and again, until it has that row. */
export async function scrollTo(page: Page, row: number, screens: number): Promise<void> {
  await page.waitForFunction(
    ({ row, screens }) => {
      const list = [...document.querySelectorAll('[tabindex="0"]')].find(
        (one) => one.scrollHeight > one.clientHeight && rowsIn(one).length > 1,
      );
      if (list) list.scrollTop += list.clientHeight * screens;
      return list && rowsIn(list).includes(row);
    },
    { row, screens },
    { polling: 50, timeout: 300_000 },
  );
}
