import type {Page} from '@playwright/test';
import {statSync} from 'node:fs';
import path from 'node:path';

export const DEV_APP_DIRECTORY = path.resolve(__dirname, '../../../dev/app');
export const EXPORT_DIRECTORY = path.join(DEV_APP_DIRECTORY, 'dist');

function getExportPath({pathname}: URL): string {
  return path.join(EXPORT_DIRECTORY, decodeURIComponent(pathname));
}

function isExportedFile(url: URL): boolean {
  if (url.pathname.startsWith('/api/')) return false;
  return (
    statSync(getExportPath(url), {throwIfNoEntry: false})?.isFile() ?? false
  );
}

/** Opens the app on the server's origin. As on a phone, its files also load while offline. */
export async function openWebExport(
  page: Page,
  serverUrl: string,
): Promise<void> {
  await page.route(isExportedFile, route =>
    route.fulfill({path: getExportPath(new URL(route.request().url()))}),
  );
  await page.goto(`${serverUrl}/index.html`);
}
