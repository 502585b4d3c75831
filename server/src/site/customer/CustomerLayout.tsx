import type {Brand} from '@stampwell/domain';
import type {ReactNode} from 'react';
import {assetUrls} from '../assets/assets';
import {Document} from '../components/Document';

interface CustomerLayoutProps {
  brand: Brand;
  title: string;
  head?: ReactNode;
  children: ReactNode;
}

export function CustomerLayout({
  brand,
  title,
  head,
  children,
}: CustomerLayoutProps) {
  return (
    <Document
      title={`${title} · ${brand.name}`}
      stylesheetUrl={assetUrls.customerStyles}
      cardColor={brand.cardColor}
      head={head}>
      <main className="customer-main stack">{children}</main>
      <footer className="customer-footer hint">
        {brand.contact && <p dir="auto">{brand.contact}</p>}
        <p>Made with Stampwell</p>
      </footer>
    </Document>
  );
}
