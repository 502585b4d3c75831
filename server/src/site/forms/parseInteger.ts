/** Plain digits, or groups of three as in "1,000", "1.000" and "1 000". */
const INTEGER_PATTERN = /^(\d+|[1-9]\d{0,2}([,.\s]\d{3})+)$/;

/** Null for blank text, and NaN for text that is not an integer, which a schema then refuses. */
export function parseInteger(text = ''): number | null {
  const trimmed = text.trim();
  if (!trimmed) return null;
  return INTEGER_PATTERN.test(trimmed)
    ? Number(trimmed.replace(/\D/g, ''))
    : NaN;
}
