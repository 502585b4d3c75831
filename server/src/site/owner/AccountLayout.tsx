import type {ReactNode} from 'react';
import {assetUrls} from '../assets/assets';
import {Document} from '../components/Document';
import {AccountBar} from './AccountBar';

interface AccountLayoutProps {
  title: string;
  description: string;
  cardColor?: string;
  head?: ReactNode;
  children: ReactNode;
}

/** For a signed-in address, outside any one brand. */
export function AccountLayout({
  title,
  description,
  children,
  ...documentProps
}: AccountLayoutProps) {
  return (
    <Document
      title={`${title} · Stampwell`}
      stylesheetUrl={assetUrls.ownerStyles}
      {...documentProps}>
      <AccountBar />
      <main className="account-main stack">
        <header>
          <h1>{title}</h1>
          <p className="muted">{description}</p>
        </header>
        {children}
      </main>
    </Document>
  );
}
