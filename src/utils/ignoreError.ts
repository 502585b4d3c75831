/** The rejection handler for best-effort work, whose failure changes nothing for the user. */
export function ignoreError(): undefined {
  return undefined;
}
