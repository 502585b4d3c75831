import {mdiPrinterOutline} from '@mdi/js';
import {formatQuantity} from '@stampwell/domain';
import type {Actor} from '../../../features/auth/actor';
import {assetUrls} from '../../assets/assets';
import {LinkButton} from '../../components/LinkButton';
import {SampleCard} from '../../customer/card/SampleCard';
import {buildBrandPath} from '../../paths';
import {OwnerLayout} from '../OwnerLayout';
import {ShareLink} from '../ShareLink';

interface OverviewPageProps {
  actor: Actor;
  customerCount: number;
  notice?: string;
}

export function OverviewPage({
  actor,
  customerCount,
  notice,
}: OverviewPageProps) {
  const {brand} = actor;
  return (
    <OwnerLayout
      actor={actor}
      section=""
      title="Overview"
      description={`${formatQuantity(customerCount, 'customer')} · ${brand.currency} · ${brand.timeZone}`}
      notice={notice}
      head={<script type="module" src={assetUrls.buttonsScript} />}>
      <div className="columns">
        <ol className="panel steps">
          <li>
            <h2>Sign in to the Stampwell app</h2>
            <p className="muted">
              Choose Email and use this address. Today’s figures, your customers
              and your updates are all in the app.
            </p>
            <p className="key-value">{actor.name}</p>
          </li>
          <li>
            <h2>Get your counter ready</h2>
            <p className="muted">
              {actor.role === 'owner' ? 'Add' : 'The owner adds'} a login for
              each person on the app’s Staff tab. They sign in with their PIN
              and this brand code.
            </p>
            <p className="key-value brand-code">{brand.code}</p>
          </li>
          <li>
            <h2>Invite your customers</h2>
            <p className="muted">
              Put the poster by the till, or share your join link. They need no
              app and no password.
            </p>
            <ShareLink url={brand.joinUrl} />
            <div className="actions">
              <LinkButton
                variant="primary"
                icon={mdiPrinterOutline}
                href={buildBrandPath(brand.id, 'poster')}>
                Get the poster
              </LinkButton>
            </div>
          </li>
        </ol>
        <figure className="card-figure">
          <SampleCard brand={brand} />
          <figcaption className="hint">
            A sample of the card that customers get
          </figcaption>
        </figure>
      </div>
    </OwnerLayout>
  );
}
