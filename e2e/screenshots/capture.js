import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { getLatestTime, MIDDAY_UTC_HOUR } from '../support/clock';
import { test as base } from '../support/fixtures';
import { PROJECT_DIRECTORY } from '../support/processes';

const IDLE_DURATION_MS = 350;
const MAX_SCROLLED_CAPTURE_COUNT = 6;

const test = base.extend({ safeAreaInsets: [{}, { option: true }] });

/** Resolves once only progress indicators have changed the DOM for IDLE_DURATION_MS. */
function waitForIdleDom(page) {
  return page.evaluate(
    (durationMs) =>
      new Promise((resolve) => {
        let timerId = setTimeout(resolve, durationMs);
        new MutationObserver((mutations) => {
          if (mutations.every(({ target }) => target.closest('[role="progressbar"]'))) return;
          clearTimeout(timerId);
          timerId = setTimeout(resolve, durationMs);
        }).observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    IDLE_DURATION_MS,
  );
}

/** Scrolls the view at the screen's center by `pageCount` pages. Returns whether it moved. */
function scrollByPages(page, pageCount) {
  return page.evaluate((count) => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    const previousOffset = element?.scrollTop;
    element?.scrollBy(0, element.clientHeight * 0.85 * count);
    return element?.scrollTop !== previousOffset;
  }, pageCount);
}

function getOutputDirectory() {
  return path.join(PROJECT_DIRECTORY, 'screenshots', test.info().project.name);
}

/** An earlier run may have given the state another number, or more scrolled pages. */
function removeOldScreenshots(stateName) {
  const directory = getOutputDirectory();
  const pattern = new RegExp(`\\d-${stateName}(-scrolled-\\d+)?\\.png$`);
  mkdirSync(directory, { recursive: true });
  for (const fileName of readdirSync(directory).filter((name) => pattern.test(name))) {
    rmSync(path.join(directory, fileName));
  }
}

async function saveScreenshot(page, fileStem) {
  // A phone shows no hover state.
  await page.mouse.move(0, 0);
  await waitForIdleDom(page);
  await page.screenshot({ path: path.join(getOutputDirectory(), `${fileStem}.png`) });
}

async function saveScrolledScreenshots(page, fileStem) {
  for (let index = 1; index <= MAX_SCROLLED_CAPTURE_COUNT; index += 1) {
    if (!(await scrollByPages(page, 1))) break;
    await saveScreenshot(page, `${fileStem}-scrolled-${index}`);
  }
  await scrollByPages(page, -MAX_SCROLLED_CAPTURE_COUNT);
}

/**
 * Declares one test per flow. A flow starts on a new installation, at midday, and maps each
 * state's name to the step that reaches it from the previous state. A step receives the device
 * and the database. The states in `scrolledStates` are also captured page by page.
 */
export function captureFlows(flows, { scrolledStates, prefix = '' }) {
  const stateNames = flows.flatMap(Object.keys);

  for (const flow of flows) {
    test(Object.keys(flow).join(', '), async ({ page, device, database, safeAreaInsets }) => {
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      await page.clock.install({ time: getLatestTime(MIDDAY_UTC_HOUR) });

      for (const [name, reachState] of Object.entries(flow)) {
        const stateNumber = String(stateNames.indexOf(name) + 1).padStart(2, '0');
        const fileStem = `${prefix}${stateNumber}-${name}`;
        removeOldScreenshots(name);
        await test.step(name, () => reachState(device, database));
        await saveScreenshot(page, fileStem);
        if (scrolledStates.includes(name)) await saveScrolledScreenshots(page, fileStem);
      }
    });
  }
}
