import {expect} from '@playwright/test';
import {takeEmailCode} from '../../support/shop';
import {checkScreen} from './checkScreen';

const WEBSITE_VIEWPORTS = [
  {width: 320, height: 568},
  {width: 860, height: 1100},
  {width: 1280, height: 800},
];

/** As `checkScreen`, from the smallest phone to a desktop. */
export async function checkPage(page, name) {
  await page.waitForLoadState();
  await checkScreen(page, `site-${name}`, WEBSITE_VIEWPORTS);
}

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export async function followLink(page, name) {
  await page.getByRole('link', {name, exact: true}).click();
  // A click resolves before the next page's stylesheets and scripts have loaded.
  await page.waitForLoadState();
}

/** Fills the fields whose labels are the keys of `valuesByLabel`. */
export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page
      .getByLabel(new RegExp(`^${label}( \\(optional\\))?$`))
      .fill(value);
  }
}

/** From the page that asks for an email address. */
export async function submitEmailAndCode(page, server, email) {
  await fillFields(page, {Email: email});
  await pressButton(page, 'Send code');
  await fillFields(page, {Code: await takeEmailCode(server, email)});
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('button', {name: 'Sign out'})).toBeVisible();
  await page.waitForLoadState();
}

export async function signInToWebsite(page, server, email) {
  await page.goto(`${server.url}/sign-in`);
  await submitEmailAndCode(page, server, email);
}
