import {hasAccess} from '@stampwell/domain';
import type {ReactNode} from 'react';
import type {Actor} from '../../features/auth/actor';
import {assetUrls} from '../assets/assets';
import {BrandMark} from '../components/BrandMark';
import {Document} from '../components/Document';
import {Icon} from '../components/Icon';
import {Notice} from '../components/Notice';
import {buildBrandPath} from '../paths';
import {AccountBar} from './AccountBar';
import {NAVIGATION, type Section} from './navigation';

interface OwnerLayoutProps {
  actor: Actor;
  section: Section;
  title: string;
  description?: ReactNode;
  /** Buttons beside the title. */
  actions?: ReactNode;
  /** Confirms the change that redirected here. */
  notice?: string;
  head?: ReactNode;
  children: ReactNode;
}

export function OwnerLayout({
  actor,
  section,
  title,
  description,
  actions,
  notice,
  head,
  children,
}: OwnerLayoutProps) {
  const {brand, role} = actor;
  const entries = NAVIGATION.filter(entry => hasAccess(role, entry.access));
  return (
    <Document
      title={`${title} · ${brand.name} · Stampwell`}
      stylesheetUrl={assetUrls.ownerStyles}
      cardColor={brand.cardColor}
      head={head}>
      <AccountBar />
      <div className="owner-shell">
        <nav className="owner-navigation" aria-label="Brand">
          <BrandMark brand={brand} />
          <ul>
            {entries.map(entry => (
              <li key={entry.section}>
                <a
                  href={buildBrandPath(brand.id, entry.section)}
                  aria-current={entry.section === section ? 'page' : undefined}>
                  <Icon path={entry.icon} />
                  {entry.label}
                </a>
              </li>
            ))}
          </ul>
        </nav>
        <main className="stack">
          <header className="page-header">
            <div>
              <h1>
                <bdi>{title}</bdi>
              </h1>
              {description && <div className="muted">{description}</div>}
            </div>
            {actions && <div className="actions">{actions}</div>}
          </header>
          {notice && <Notice tone="success">{notice}</Notice>}
          {children}
        </main>
      </div>
    </Document>
  );
}
