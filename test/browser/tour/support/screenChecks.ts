import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
/** A switch is left out, because its label toggles it too. */
const TARGET_SELECTOR =
  '[role=button], [role=radio], [role=checkbox], [role=tab], textarea, input:not([role=switch])';

export async function findAxeViolations(page: Page) {
  // Evaluating axe's source again for each screen is slow.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, so axe needs no second page to merge results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

export async function findSmallTargets(page: Page) {
  const targets = await page
    .locator(TARGET_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `target "${name}" is ${width}×${height}`);
}

/** Words and numbers that wrap in the middle. Scripts that wrap between any two characters are not checked. */
export function findSplitWords(page: Page) {
  return page.evaluate(() => {
    const splitWords = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      for (const word of node.data.matchAll(
        /[\p{sc=Latin}\p{sc=Cyrillic}\d]{2,}/gu,
      )) {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lineTops = Array.from(range.getClientRects(), ({ top }) => top);
        if (new Set(lineTops).size > 1) {
          splitWords.push(`word "${word[0]}" is split across lines`);
        }
      }
    }
    return splitWords;
  });
}
