import type {ActiveCard} from '../../../features/cards/cardDescription';
import {assetUrls} from '../../assets/assets';
import {buildIconPath} from '../../brandImages';
import {getUrlPath} from '../../paths';

interface CardHeadProps {
  card: ActiveCard;
}

/** What a phone needs to keep the card on its home screen. */
export function CardHead({card: {brand, url}}: CardHeadProps) {
  return (
    <>
      <link rel="manifest" href={`${getUrlPath(url)}/manifest.webmanifest`} />
      <link rel="apple-touch-icon" href={buildIconPath(brand.id, 180)} />
      <meta name="apple-mobile-web-app-title" content={brand.name} />
      <script type="module" src={assetUrls.refreshScript} />
    </>
  );
}
