import path from 'node:path';

import { type CDPSession, expect, type Locator, type Page } from '@playwright/test';

// This declares the global `setFontScale`.
import type {} from '../../dev/preview/simulateFontScale';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
/** Time for the response to the test's last action. */
const RESPONSE_DELAY_MS = 300;
/** react-native-safe-area-context reads new insets after a CSS transition of 50 ms. */
const INSET_DELAY_MS = 80;
const STABLE_FRAME_COUNT = 4;
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'searchbox',
  'switch',
  'tab',
  'textbox',
] as const;

const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 640 }, insets: { top: 24, bottom: 0 } };

/** Resolves once the DOM has not changed for `STABLE_FRAME_COUNT` frames. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async stableFrameCount => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    while (frameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      frameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

/** The insets change first, because an open sheet reads them only when the window is resized. */
async function emulatePhone(page: Page, session: CDPSession, phone: typeof REGULAR_PHONE) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.waitForTimeout(INSET_DELAY_MS);
  await waitForStableLayout(page);
  await page.setViewportSize(phone.viewport);
}

function listUnnamedControls(page: Page) {
  return CONTROL_ROLES.map(role => page.getByRole(role, { name: /^$/ }))
    .reduce((union, locator) => union.or(locator))
    .evaluateAll(controls => controls.map(control => control.outerHTML));
}

/**
 * Saves the current state as `screenshots/<name>.<variant>.png`: both phones in light and dark, and
 * the small phone at font scale 2. Each picture is scrolled to `scrollTarget`, if one is given.
 * Fails if a control has no accessible name.
 */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator) {
  async function saveVariant(variant: string) {
    await waitForStableLayout(page);
    if (scrollTarget) {
      await scrollTarget.evaluate(element => {
        element.style.scrollMarginTop = '36px';
        element.scrollIntoView();
      });
      await waitForStableLayout(page);
    }
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.${variant}.png`) });
  }

  const session = await page.context().newCDPSession(page);
  await page.waitForTimeout(RESPONSE_DELAY_MS);

  await emulatePhone(page, session, SMALL_PHONE);
  await page.evaluate(() => setFontScale(2));
  await saveVariant('320.large-text');
  await page.evaluate(() => setFontScale(1));
  await saveVariant('320.light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveVariant('320.dark');

  // The last variant equals the default configuration, so a test continues where it was.
  await emulatePhone(page, session, REGULAR_PHONE);
  await saveVariant('390.dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await saveVariant('390.light');

  expect(await listUnnamedControls(page), `Unnamed controls in ${name}`).toEqual([]);
}
