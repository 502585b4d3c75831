import type {Page} from '@playwright/test';
import express from 'express';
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

/**
 * Serves the export at /index.html on the test server. Chromium blocks WebSockets to
 * localhost from a page that a route has fulfilled, so routes are used only offline.
 */
export const serveWebExport = express.static(EXPORT_DIRECTORY, {
  index: false,
  redirect: false,
});

/** While `isOffline`, the app's own files load from disk, as they do on a phone. */
export async function routeWebExport(
  page: Page,
  isOffline: boolean,
): Promise<void> {
  await page.unroute(isExportedFile);
  if (!isOffline) return;
  await page.route(isExportedFile, route =>
    route.fulfill({path: getExportPath(new URL(route.request().url()))}),
  );
}
