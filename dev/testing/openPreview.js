import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium } from 'playwright-core';
import { chromiumOptions } from '../chromium.js';

export const LANDSCAPE = { width: 1180, height: 820 };
export const PORTRAIT = { width: 820, height: 1180 };
export const PHONE = { width: 390, height: 844 };

// A preview that is served from source makes its first bundle when it is first opened.
const LOAD_TIMEOUT_MS = 300_000;

function collectProblems(page) {
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    // Chromium logs each refused or failed request, also those that the app expects.
    if (message.text().startsWith('Failed to load resource')) return;
    if (['warning', 'error'].includes(message.type())) problems.push(message.text());
  });
  return problems;
}

function actionsOn(page, url) {
  return {
    /** Starts the app afresh, as after a restart: a signed-in app comes back locked. */
    async restart(route = '/') {
      await page.goto(url + route, { timeout: LOAD_TIMEOUT_MS });
      await page.waitForFunction(
        () => globalThis.margenda.state.account.get().status !== 'launching',
      );
    },

    /** Signs in without the form, and waits until every paper is stored. */
    async signIn({ address, username, password }) {
      await page.evaluate(
        async (login) => {
          const { session, sync, downloads } = globalThis.margenda.services;
          await session.signIn(login);
          await sync.run();
          await downloads.whenIdle();
        },
        { address, username, password },
      );
    },

    unlock: (password) =>
      page.evaluate(
        (typed) => globalThis.margenda.services.lock.unlockWithPassword(typed),
        password,
      ),
  };
}

/**
 * Opens the preview in Chromium, on an empty tablet. Gives Playwright's `page`, the console's
 * warnings and errors as `problems`, `restart`, `signIn`, `unlock` and `close`.
 */
export async function openPreview({
  url = process.env.PREVIEW_URL,
  viewport = LANDSCAPE,
  language = 'en-GB',
  touch = true,
  textScale = 1,
  pixelRatio = 1,
} = {}) {
  // A profile on disk: a private window would keep all the papers in memory.
  const profile = await mkdtemp(path.join(tmpdir(), 'margenda-browser-'));
  const context = await chromium.launchPersistentContext(profile, {
    ...chromiumOptions(),
    viewport,
    locale: language,
    timezoneId: 'Europe/Berlin',
    hasTouch: touch,
    isMobile: touch,
    deviceScaleFactor: pixelRatio,
  });
  async function close() {
    await context.close();
    await rm(profile, { recursive: true, force: true });
  }

  const [page] = context.pages();
  const preview = { page, problems: collectProblems(page), ...actionsOn(page, url), close };
  try {
    await page.addInitScript((scale) => sessionStorage.setItem('textScale', scale), textScale);
    await preview.restart();
  } catch (cause) {
    await close();
    throw new Error(['The app did not start.', ...preview.problems].join('\n'), { cause });
  }
  return preview;
}
