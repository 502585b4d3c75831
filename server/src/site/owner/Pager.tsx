import {LinkButton} from '../components/LinkButton';

interface PagerProps {
  path: string;
  /** The list's filters, which every page keeps. */
  filters: Record<string, string>;
  cursor: string | undefined;
  nextCursor: string | null;
}

export function Pager({path, filters, cursor, nextCursor}: PagerProps) {
  if (!cursor && !nextCursor) return null;
  return (
    <nav className="actions" aria-label="Pages">
      {cursor && (
        <LinkButton href={`${path}?${new URLSearchParams(filters)}`}>
          First page
        </LinkButton>
      )}
      {nextCursor && (
        <LinkButton
          rel="next"
          href={`${path}?${new URLSearchParams({...filters, cursor: nextCursor})}`}>
          Next page
        </LinkButton>
      )}
    </nav>
  );
}
