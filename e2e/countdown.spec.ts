import { expect, openApp, test } from './support';

const TICK_COUNT = 3;

/** Runs in the page. Records the outermost components that render in each commit, through React's DevTools hook. */
function recordRenders() {
  const PERFORMED_WORK_FLAG = 1;
  window.renderedComponents = [];

  function visitFiber(fiber) {
    if (!fiber.alternate || fiber.flags & PERFORMED_WORK_FLAG) {
      window.renderedComponents.push(fiber.type?.name ?? 'anonymous');
    } else if (fiber.child !== fiber.alternate.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        visitFiber(child);
      }
    }
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visitFiber(root.current),
  };
}

test('a countdown tick on Today re-renders only the countdown', async ({
  page,
  accounts,
}) => {
  await page.addInitScript(recordRenders);
  await page.clock.install();
  await openApp(page, await accounts.createCustomer());
  await expect(page.getByText(/ min to change$/)).toBeVisible();

  // A retry excludes the renders of a response that is still loading. A render caused by ticks fails every attempt.
  await expect(async () => {
    await page.evaluate(() => (window.renderedComponents = []));
    await page.clock.runFor(TICK_COUNT * 1000);
    const names = await page.evaluate(() => window.renderedComponents);
    expect([...new Set(names)]).toEqual(['CountdownBadge']);
  }).toPass({ timeout: 10_000 });
});
