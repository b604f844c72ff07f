import axe from 'axe-core';
import { TOUCH_TARGET } from '@themes/tokens';

// Contrast and names. Rules about page landmarks and keyboards do not apply to a phone app.
const AXE_RULES = [
  'color-contrast',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'button-name',
  'label',
  'role-img-alt',
  'target-size',
];
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=tab], [role=checkbox], [role=switch]';

/** Runs in the page. */
async function findViolations({ rules, controlSelector, minSize }) {
  const { document, axe: pageAxe, innerWidth } = globalThis;
  const scope = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const describeElement = (element) =>
    element.getAttribute('aria-label') ?? element.textContent.slice(0, 40);
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');

  const { violations } = await pageAxe.run(scope, { runOnly: rules, elementRef: true });
  const axeProblems = violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ element }) => isShown(element))
      .map(({ element }) => `${id}: ${describeElement(element)}`),
  );
  const sizeProblems = [...scope.querySelectorAll(controlSelector)]
    .filter((element) => isShown(element) && element.getAttribute('tabindex') !== '-1')
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map((element) => `smaller than ${minSize} dp: ${describeElement(element)}`);
  const overflowProblems = [...scope.querySelectorAll('[dir=auto]')]
    .filter((element) => isShown(element) && element.getBoundingClientRect().right > innerWidth + 1)
    .map((element) => `outside the screen: ${describeElement(element)}`);
  return [...axeProblems, ...sizeProblems, ...overflowProblems];
}

/** Resolves to the accessibility and layout problems of what `page` shows. */
export async function auditPage(page) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  return page.evaluate(findViolations, {
    rules: AXE_RULES,
    controlSelector: CONTROL_SELECTOR,
    minSize: TOUCH_TARGET,
  });
}
