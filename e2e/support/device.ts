import type { Page } from '@playwright/test';

function isApiUrl(url: URL) {
  return url.pathname.startsWith('/api/');
}

function applyConnectionState(isOnline: boolean) {
  Object.defineProperty(navigator, 'onLine', { configurable: true, value: isOnline });
  window.dispatchEvent(new Event(isOnline ? 'online' : 'offline'));
  Reflect.get(navigator, 'connection')?.dispatchEvent(new Event('change'));
}

/** Unlike `context.setOffline`, this lets the page reload, as an installed app can restart. */
export async function setAirplaneMode(page: Page, isEnabled: boolean) {
  if (isEnabled) {
    await page.route(isApiUrl, route => route.abort('internetdisconnected'));
  } else {
    await page.unroute(isApiUrl);
  }
  await page.addInitScript(applyConnectionState, !isEnabled);
  await page.evaluate(applyConnectionState, !isEnabled);
}

/** Makes `AppState` report `active`. */
export async function bringAppToForeground(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

/** Ends the app's process and starts it again, after the storage transaction in progress. */
export async function restartApp(page: Page) {
  await page.evaluate(async () => {
    for (const { name = '' } of await indexedDB.databases()) {
      const request = indexedDB.open(name);
      await new Promise(resolve => (request.onsuccess = resolve));
      const transaction = request.result.transaction(request.result.objectStoreNames);
      await new Promise(resolve => (transaction.oncomplete = resolve));
    }
  });
  await page.reload();
}
