import type {ReactNode} from 'react';

interface PanelProps {
  title?: string;
  description?: ReactNode;
  children: ReactNode;
}

export function Panel({title, description, children}: PanelProps) {
  return (
    <section className="panel stack">
      {title && (
        <header>
          <h2>{title}</h2>
          {description && <p className="muted">{description}</p>}
        </header>
      )}
      {children}
    </section>
  );
}
