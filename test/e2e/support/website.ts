import {expect} from '@playwright/test';
import {takeEmailCode} from '../../support/shop';
import {checkScreen} from './checkScreen';

const WEBSITE_VIEWPORTS = [
  {width: 320, height: 568},
  {width: 860, height: 1100},
  {width: 1280, height: 800},
];

/** As `checkScreen`, from the smallest phone to a desktop. */
export function checkPage(page, name) {
  return checkScreen(page, `site-${name}`, WEBSITE_VIEWPORTS);
}

export function pressButton(page, name) {
  return page.getByRole('button', {name, exact: true}).click();
}

export function followLink(page, name) {
  return page.getByRole('link', {name, exact: true}).click();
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
}

export async function signInToWebsite(page, server, email) {
  await page.goto(`${server.url}/sign-in`);
  await submitEmailAndCode(page, server, email);
}
