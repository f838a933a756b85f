import AxeBuilder from '@axe-core/playwright';
import { tour } from '../../scripts/tour';
import { expect, test } from './fixtures';

const TARGETS =
  'button, input, [role=tab], [role=radio], [role=switch], [role=slider]';
const RULES = [
  'color-contrast',
  'button-name',
  'label',
  'aria-toggle-field-name',
  'aria-input-field-name',
  'role-img-alt',
  'aria-allowed-attr',
  'aria-required-attr',
];

const smallTargets = demo =>
  demo.app.locator(TARGETS).evaluateAll(targets =>
    targets
      .map(target => [
        target.ariaLabel ?? target.textContent,
        target.getBoundingClientRect(),
      ])
      .filter(
        ([, { width, height }]) => width > 0 && Math.min(width, height) < 47.9,
      )
      .map(([name, { width, height }]) => `${name}: ${width} x ${height}`),
  );

for (const [colorScheme, width, height] of [
  ['light', 320, 568],
  ['dark', 390, 844],
]) {
  test.describe(`${colorScheme} at ${width} px`, () => {
    test.use({ colorScheme, viewport: { width, height } });

    test('every control is named and 48 px, and text has 4.5:1 contrast', async ({
      demo,
    }) => {
      test.slow();
      await tour(demo, async screen => {
        const { violations } = await new AxeBuilder({ page: demo.page })
          .include('#phone')
          .exclude('iframe')
          .setLegacyMode()
          .withRules(RULES)
          .analyze();
        const faults = violations.flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
        );
        expect
          .soft([...faults, ...(await smallTargets(demo))], screen)
          .toEqual([]);
      });
    });
  });
}
