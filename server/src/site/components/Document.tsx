import {palette} from '@stampwell/domain';
import type {ReactNode} from 'react';
import {assetUrls, buildThemeUrl} from '../assets/assets';

interface DocumentProps {
  title: string;
  stylesheetUrl: string;
  cardColor?: string;
  /** Further elements for the head, such as scripts. */
  head?: ReactNode;
  children: ReactNode;
}

export function Document({
  title,
  stylesheetUrl,
  cardColor = palette.primary,
  head,
  children,
}: DocumentProps) {
  return (
    <html lang="en-GB">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <link rel="icon" href={assetUrls.favicon} />
        <link rel="stylesheet" href={stylesheetUrl} />
        <link rel="stylesheet" href={buildThemeUrl(cardColor)} />
        {head}
      </head>
      <body>{children}</body>
    </html>
  );
}
