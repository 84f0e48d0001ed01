import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { getKeyLabel } from './keypad-labels';

const MAX_ANIMATION_MS = 300;

/** Drives the app in `page` against `server`. Locators match the visible screen or sheet only. */
export function createAppDriver(page, server) {
  const sheet = page.getByRole('dialog');
  const getByRole = (role, name, options = {}) => page.getByRole(role, { name, ...options });
  const getButton = name => getByRole('button', name, { exact: true });

  return {
    page,
    sheet,
    getByRole,
    getButton,
    /** A row is a button whose name is all of its text, so it matches by substring. */
    getRow: text => getByRole('button', text),
    getField: label => getByRole('textbox', label, { exact: true }),
    getText: (text, options) =>
      page
        .getByText(text, options)
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({ visible: true }),

    /** Opens the app at the server's time, signed in as `account` if one is given. */
    async open(account, params = {}) {
      await page.clock.install({ time: server.clock.now() });
      if (account) {
        await page.addInitScript(
          ({ token, user }) => {
            // Runs on every load, but a reload must see what the app itself has stored.
            if (sessionStorage.isSeeded) return;
            sessionStorage.isSeeded = true;
            Object.assign(localStorage, { token, session: JSON.stringify({ user }) });
          },
          { token: account.token, user: account.user },
        );
      }
      await page.goto(
        `${process.env.BUILT_PREVIEW_URL}?${new URLSearchParams({ api: server.url, ...params })}`,
      );
    },

    press: name => getButton(name).click(),
    openTab: name => getByRole('tab', name).click(),
    openRow: text => getByRole('button', text).first().click(),

    async pressKeys(keys) {
      for (const key of keys) await getButton(getKeyLabel(key)).click();
    },

    /** Opens the select field or filter chip with `label` and chooses `option`. */
    async chooseOption(label, option) {
      await getByRole('button', `${label}:`).click();
      await sheet.getByRole('radio', { name: option }).first().click();
      await expect(sheet).toBeHidden();
    },

    /** `value` is `YYYY-MM-DD` or `HH:mm`. */
    async pickDateTime(label, value) {
      await getByRole('button', `${label}:`).click();
      await sheet.getByLabel(/^Pick a/).fill(value);
      await sheet.getByRole('button', { name: 'Done' }).click();
    },

    /** Presses a button that opens a picker, and picks `{ name, mimeType, buffer }`. */
    async pickFile(buttonName, file) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        getButton(buttonName).click(),
      ]);
      await chooser.setFiles(file);
    },

    /** Moves the server's clock and the phone's clock forward together. */
    async advanceClocks(durationMs) {
      server.clock.advance(durationMs);
      await page.clock.fastForward(durationMs);
    },

    async expectAccessible() {
      // Colors measured during an animation are not the final ones. Reanimated's follow the clock.
      await page.clock.runFor(MAX_ANIMATION_MS);
      await page.evaluate(() =>
        Promise.allSettled(
          document
            .getAnimations()
            .filter(({ effect }) => effect.getTiming().iterations === 1)
            .map(({ finished }) => finished),
        ),
      );
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
        );
      expect(findings).toEqual([]);
    },
  };
}
