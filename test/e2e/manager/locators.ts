import {expect} from '@playwright/test';

/** A figure, a statement line or a code, by what a screen reader says for it. */
export function getGroup({page}, name) {
  return page.getByRole('group', {name, exact: true});
}

export function getChart({page}, name) {
  return page.getByRole('slider', {name, exact: true});
}

export function expectSelectedBar(chart, expectedText) {
  return expect(chart).toHaveAttribute('aria-valuetext', expectedText);
}
