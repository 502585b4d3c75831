import {mdiPrinterOutline} from '@mdi/js';
import type {Actor} from '../../../features/auth/actor';
import {assetUrls} from '../../assets/assets';
import {BrandMark} from '../../components/BrandMark';
import {Button} from '../../components/Button';
import {QrCode} from '../../components/QrCode';
import {describeOffer} from '../../programText';
import {OwnerLayout} from '../OwnerLayout';

interface PosterPageProps {
  actor: Actor;
}

export function PosterPage({actor}: PosterPageProps) {
  const {brand} = actor;
  return (
    <OwnerLayout
      actor={actor}
      section="poster"
      title="Counter poster"
      description="Print this page, or save it as a PDF. Only the poster is printed, on one A4 or Letter sheet."
      actions={
        <Button type="button" icon={mdiPrinterOutline} data-print hidden>
          Print
        </Button>
      }
      head={<script type="module" src={assetUrls.buttonsScript} />}>
      <div className="poster-frame">
        <article className="poster">
          <BrandMark brand={brand} />
          <div>
            <h2>Scan for your loyalty card</h2>
            <p className="poster-offer">{describeOffer(brand)}</p>
          </div>
          <QrCode value={brand.joinUrl} label="QR code of the join link" />
          <div>
            <p>
              <strong>Point your camera here. No app needed.</strong>
            </p>
            <p className="poster-url">{brand.joinUrl}</p>
          </div>
        </article>
      </div>
    </OwnerLayout>
  );
}
