import type {Brand} from '@stampwell/domain';
import type {ReactNode} from 'react';
import {BrandMark} from '../components/BrandMark';
import {EmptyState} from '../components/EmptyState';
import {Panel} from '../components/Panel';
import {CustomerLayout} from './CustomerLayout';

interface MessagePageProps {
  brand: Brand;
  icon: string;
  title: string;
  message: string;
  children?: ReactNode;
}

export function MessagePage({
  brand,
  icon,
  title,
  message,
  children,
}: MessagePageProps) {
  return (
    <CustomerLayout brand={brand} title={title}>
      <div className="pass">
        <BrandMark brand={brand} />
      </div>
      <Panel>
        <EmptyState icon={icon} title={title} headingTag="h1">
          {message}
        </EmptyState>
        {children}
      </Panel>
    </CustomerLayout>
  );
}
