import {
  type Brand,
  type CustomerDetail,
  formatBalance,
  formatQuantity,
} from '@stampwell/domain';
import type {DemoDescription} from '../demo/describeDemo';
import {CodeTile} from './CodeTile';
import {SiteLink} from './SiteLink';

function describeBalance(
  {balance, gifts}: CustomerDetail,
  brand: Brand,
): string {
  const balanceText = formatBalance(balance, brand.programType);
  return gifts.length > 0
    ? `${balanceText}, ${formatQuantity(gifts.length, 'gift')}`
    : balanceText;
}

interface BrandSectionProps {
  demo: DemoDescription;
}

export function BrandSection({demo}: BrandSectionProps) {
  const {brand, signIns, customers, nextEvent} = demo;
  return (
    <section className="card">
      <h2>
        <span className="swatch" style={{background: brand.cardColor}} />
        {brand.name}
        <span className="pill">{brand.programType}</span>
      </h2>

      <h3>Logins</h3>
      <dl>
        {signIns.map(({role, credentials}) => (
          <div key={role}>
            <dt className="muted">{role}</dt>
            <dd>{credentials}</dd>
          </div>
        ))}
      </dl>

      <div className="heading-row">
        <h3>Cards</h3>
        <SiteLink url={brand.joinUrl}>Join as a new customer</SiteLink>
      </div>
      <ul className="tiles">
        {customers.map(customer => (
          <CodeTile
            key={customer.id}
            name={customer.name}
            detail={describeBalance(customer, brand)}
            code={customer.cardNumber}
            url={customer.cardUrl}
            linkText="Open the card"
          />
        ))}
      </ul>

      {nextEvent && (
        <>
          <div className="heading-row">
            <h3>Tickets for {nextEvent.title}</h3>
            <SiteLink url={nextEvent.registrationUrl}>
              Register a guest
            </SiteLink>
          </div>
          <ul className="tiles">
            {nextEvent.tickets.map(({guestName, code, url}) => (
              <CodeTile
                key={code}
                name={guestName}
                code={code}
                url={url}
                linkText="Open the ticket"
              />
            ))}
          </ul>
        </>
      )}
    </section>
  );
}
