import type {BrowserContext} from '@playwright/test';

/** Chromium logs these for each refusal and lost connection, which tests cause on purpose. */
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

/** Returns an array that receives the console errors and uncaught exceptions of `context`. */
export function collectConsoleErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', webError =>
    errors.push(String(webError.error().stack)),
  );
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
  return errors;
}
