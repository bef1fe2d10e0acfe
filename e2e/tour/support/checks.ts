import en from '@marketplace/contract/locales/en';
import type { Page } from '@playwright/test';

/** The texts and controls that reach past the screen's side, or past a box that cuts them off. */
export function cutOffSideways(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    function isCutOff(element: Element): boolean {
      const { left, right, width } = element.getBoundingClientRect();
      if (width <= 1) return false;
      for (let box = element.parentElement; box; box = box.parentElement) {
        const { overflowX } = getComputedStyle(box);
        if (overflowX === 'auto' || overflowX === 'scroll') return false;
        if (overflowX === 'visible') continue;
        const edges = box.getBoundingClientRect();
        if (left < edges.left - 1 || right > edges.right + 1) return true;
      }
      return left < -1 || right > innerWidth + 1;
    }

    return [...document.querySelectorAll('[dir=auto], input, textarea, [role=button]')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      .filter(isCutOff)
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

const rawText = new RegExp(
  `(?<![\\w@./-])(?:${Object.keys(en).join('|')})\\.[a-z]\\w+|\\{\\{\\w*|\\bundefined\\b|\\bNaN\\b|\\[object `,
  'g',
);

/** Keys, placeholders and stray values in what is shown or read aloud. */
export async function untranslated(page: Page): Promise<string[]> {
  const said = await page.evaluate(() => [
    document.title,
    document.body.innerText,
    ...[...document.querySelectorAll('[aria-label]')].map(({ ariaLabel }) => ariaLabel),
  ]);
  return said.join('\n').match(rawText) ?? [];
}
