import {formatTime, type WalletProvider} from '@stampwell/domain';
import type {TicketDescription} from '../../../features/events/ticketDescription';
import {assetUrls} from '../../assets/assets';
import {BrandMark} from '../../components/BrandMark';
import {EventFacts} from '../../components/EventFacts';
import {Notice} from '../../components/Notice';
import {PassCode} from '../../components/PassCode';
import {CustomerLayout} from '../CustomerLayout';
import {WalletButtons} from '../wallet/WalletButtons';

interface TicketPageProps {
  description: TicketDescription;
  walletProviders: WalletProvider[];
}

export function TicketPage({description, walletProviders}: TicketPageProps) {
  const {brand, event, ticket, invalidReason} = description;
  return (
    <CustomerLayout
      brand={brand}
      title="Your ticket"
      head={<script type="module" src={assetUrls.refreshScript} />}>
      <div className="stack" id="ticket" data-refresh>
        {invalidReason && <Notice tone="danger">{invalidReason}</Notice>}
        {ticket.arrivedAt && (
          <Notice tone="success">
            Checked in at {formatTime(ticket.arrivedAt)}.
          </Notice>
        )}
        <section className="pass">
          <BrandMark brand={brand} />
          <div>
            <p className="pass-holder">
              Ticket for <bdi>{ticket.guestName}</bdi>
            </p>
            <h1 className="pass-headline">
              <bdi>{event.title}</bdi>
            </h1>
          </div>
          <EventFacts event={event} />
          {!invalidReason && (
            <PassCode
              code={ticket.code}
              label={`QR code of ticket ${ticket.code}`}
            />
          )}
        </section>
        {!invalidReason && (
          <WalletButtons
            pageUrl={description.url}
            providers={walletProviders}
          />
        )}
      </div>
    </CustomerLayout>
  );
}
