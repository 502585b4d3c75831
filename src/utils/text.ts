export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Replaces each space with a no-break space, so that `text` stays on one line. */
export function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00a0');
}

/** Joins the parts that are present: "Today 09:14 · Sam". */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}
