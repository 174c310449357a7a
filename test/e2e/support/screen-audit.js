import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page. Returns a description of each layout defect that it finds. */
function findLayoutDefects() {
  const MIN_TARGET_SIZE = 44;
  const RAW_TEXT = /\{\{|\bundefined\b|\bnull\b|\bNaN\b|^[a-z]+(\.[a-z]\w+)+$/;
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) =>
      element.checkVisibility({ visibilityProperty: true }),
    );

  function isInHorizontalScroller(element) {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOffScreen = (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    return isOffScreen || (!hasEllipsis && element.scrollWidth > element.clientWidth + 1);
  }

  function isSmall(element) {
    const { width, height } = element.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < MIN_TARGET_SIZE;
  }

  const texts = listVisible('div[dir="auto"], h1, h2');
  const controls = listVisible(
    'button, [role="radio"], [role="checkbox"], [role="tab"], [role="link"]',
  );
  const describe = (defect) => (element) =>
    `${defect}: ${element.ariaLabel ?? element.textContent}`;
  return [
    ...texts.filter(isClipped).map(describe('clipped text')),
    ...texts.filter(({ textContent }) => RAW_TEXT.test(textContent)).map(describe('raw text')),
    ...controls.filter(isSmall).map(describe('small touch target')),
  ];
}

export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

async function waitUntilSettled(app, loadingLabel) {
  await expect(app.page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(app.page.getByRole('progressbar', { name: loadingLabel, exact: true })).toBeHidden();
  // A trial click waits until the element has stopped moving.
  for (const sheet of await app.sheet.all())
    await sheet.getByRole('heading').click({ trial: true });
}

/** Checks what is on screen, and saves a screenshot of it when `screenshotPath` is given. */
export async function auditScreen(app, { name, loadingLabel, shouldRunAxe, screenshotPath }) {
  await waitUntilSettled(app, loadingLabel);
  expect.soft(await app.page.evaluate(findLayoutDefects), name).toEqual([]);
  if (shouldRunAxe) expect.soft(await findAccessibilityViolations(app.page), name).toEqual([]);
  if (screenshotPath) {
    await app.page.waitForLoadState('networkidle');
    await app.page.screenshot({ path: screenshotPath });
  }
}
