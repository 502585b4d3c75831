import type {ReactNode} from 'react';
import {assetUrls} from '../assets/assets';
import {Document} from './Document';
import {Wordmark} from './Wordmark';

interface CenteredLayoutProps {
  title: string;
  children: ReactNode;
}

/** One panel under the Stampwell name, for pages that belong to no brand. */
export function CenteredLayout({title, children}: CenteredLayoutProps) {
  return (
    <Document
      title={`${title} · Stampwell`}
      stylesheetUrl={assetUrls.ownerStyles}>
      <header className="centered-header">
        <Wordmark href="/" />
      </header>
      <main className="centered-main panel stack">{children}</main>
    </Document>
  );
}
