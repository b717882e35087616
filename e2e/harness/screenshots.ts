import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import {type CDPSession, expect, type Page} from '@playwright/test';

const PHONE = {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}};
const SMALL_PHONE = {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}};

const DEFAULT_VARIANT = {suffix: 'light', colorScheme: 'light', ...PHONE};
export const SMALL_VARIANT = {suffix: 'small', colorScheme: 'light', ...SMALL_PHONE};
export const PHONE_VARIANTS = [DEFAULT_VARIANT, {suffix: 'dark', colorScheme: 'dark', ...PHONE}];
const VARIANTS = [...PHONE_VARIANTS, SMALL_VARIANT];

/** A running timer or level meter never gives two equal pictures. */
const MAX_SCREENSHOT_COUNT = 4;

async function applyVariant(page: Page, session: CDPSession, {colorScheme, viewport, insets}) {
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.emulateMedia({colorScheme});
  await page.setViewportSize(viewport);
  // The safe-area library reads the insets at the end of a CSS transition.
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise(requestAnimationFrame);
    const transitions = document
      .getAnimations()
      .filter(animation => animation instanceof CSSTransition);
    await Promise.allSettled(transitions.map(transition => transition.finished));
  });
}

async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot();
  for (let count = 1; count < MAX_SCREENSHOT_COUNT; count += 1) {
    const previousImage = image;
    image = await page.screenshot();
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    // Keyboard scrolling concerns only the browser.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({id, nodes}) =>
    nodes.map(
      node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.failureSummary}`,
    ),
  );
}

/** Returns `captureScreen(name, variants?)`, which saves and checks the screen in each variant. */
export async function createScreenCapture(page: Page, outputDirectory: string) {
  const session = await page.context().newCDPSession(page);
  await mkdir(outputDirectory, {recursive: true});
  await applyVariant(page, session, DEFAULT_VARIANT);

  return async (name: string, variants = VARIANTS) => {
    for (const variant of variants) {
      const fileName = `${name}-${variant.suffix}.png`;
      await applyVariant(page, session, variant);
      await writeFile(path.join(outputDirectory, fileName), await takeStableScreenshot(page));
      expect.soft(await findAccessibilityViolations(page), fileName).toEqual([]);
    }
    await applyVariant(page, session, DEFAULT_VARIANT);
  };
}
