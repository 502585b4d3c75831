/** One read with its input. A read that is not paged has a single page. */
export interface QuerySource {
  key: string;
  endpointId: string;
  fetchPage(cursor?: string): Promise<unknown>;
}

export function getNextCursor(pages: unknown[]): string | undefined {
  const lastPage = pages.at(-1) as {nextCursor?: string | null} | undefined;
  return lastPage?.nextCursor ?? undefined;
}

/** Extends `loadedPages` to `pageCount` pages, or to the end of the list. */
export async function fetchPages(
  source: QuerySource,
  loadedPages: unknown[],
  pageCount: number,
): Promise<unknown[]> {
  const pages = [...loadedPages];
  do {
    pages.push(await source.fetchPage(getNextCursor(pages)));
  } while (pages.length < pageCount && getNextCursor(pages));
  return pages;
}
