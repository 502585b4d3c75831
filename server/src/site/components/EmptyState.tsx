import type {ReactNode} from 'react';
import {Icon} from './Icon';

interface EmptyStateProps {
  icon: string;
  title: string;
  /** `h1` where the state is the whole page. */
  headingTag?: 'h1' | 'h2';
  children: ReactNode;
}

export function EmptyState({
  icon,
  title,
  headingTag: Heading = 'h2',
  children,
}: EmptyStateProps) {
  return (
    <div className="empty-state">
      <span className="icon-badge">
        <Icon path={icon} />
      </span>
      <Heading>{title}</Heading>
      <p className="muted">{children}</p>
    </div>
  );
}
