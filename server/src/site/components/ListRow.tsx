import type {ReactNode} from 'react';
import {Icon} from './Icon';

interface ListRowProps {
  icon: string;
  title: string;
  detail?: ReactNode;
  /** Makes the whole row a link. */
  href?: string;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** An item of a `<ul className="list">`. */
export function ListRow({icon, title, detail, href, children}: ListRowProps) {
  const heading = <bdi className="list-title">{title}</bdi>;
  return (
    <li className="list-row">
      <span className="icon-badge">
        <Icon path={icon} />
      </span>
      <div className="list-text">
        {href ? (
          <a href={href} className="list-link">
            {heading}
          </a>
        ) : (
          heading
        )}
        {detail && <p className="hint">{detail}</p>}
      </div>
      {children && <div className="list-end">{children}</div>}
    </li>
  );
}
