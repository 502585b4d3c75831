import {
  mdiBullhornOutline,
  mdiCalendarStarOutline,
  mdiCellphone,
  mdiChartBar,
  mdiQrcodeScan,
  mdiSwapHorizontal,
} from '@mdi/js';
import {assetUrls} from '../assets/assets';
import {Document} from '../components/Document';
import {Icon} from '../components/Icon';
import {LinkButton} from '../components/LinkButton';
import {Wordmark} from '../components/Wordmark';
import {SampleCard} from '../customer/card/SampleCard';
import {DEFAULT_SETUP} from '../owner/setup/defaultSetup';
import {SIGN_IN_PATH, SIGN_UP_PATH} from '../paths';

const SUMMARY =
  'A stamp or points card that lives on your customers’ phones. They scan a poster to join, and your staff scan the card at the till.';
const SAMPLE_BRAND = {
  ...DEFAULT_SETUP,
  name: 'Your café',
  logoUrl: null,
  rewards: [],
};
const SAMPLE_CARD_COLOR = '#F5B324';

const FEATURES = [
  {
    icon: mdiCellphone,
    title: 'Join in the queue',
    text: 'A name and a mobile number, and the card is theirs. No app and no password.',
  },
  {
    icon: mdiQrcodeScan,
    title: 'Any phone is a till',
    text: 'Staff sign in with their own PIN, scan and stamp. Big bills wait for a manager.',
  },
  {
    icon: mdiBullhornOutline,
    title: 'Bring people back',
    text: 'Send a short update to everyone, to those you have not seen lately, or for birthdays.',
  },
  {
    icon: mdiChartBar,
    title: 'Know your day',
    text: 'See purchases, money spent and returning customers, wherever you are.',
  },
  {
    icon: mdiCalendarStarOutline,
    title: 'Fill your events',
    text: 'Share a link, watch the guest list grow, and scan tickets at the door.',
  },
  {
    icon: mdiSwapHorizontal,
    title: 'Your list stays yours',
    text: 'Bring customers and balances from a spreadsheet, and export them whenever you like.',
  },
];

export function LandingPage() {
  return (
    <Document
      title="Stampwell · Loyalty cards for cafés and shops"
      stylesheetUrl={assetUrls.ownerStyles}
      cardColor={SAMPLE_CARD_COLOR}
      head={<meta name="description" content={SUMMARY} />}>
      <header className="top-bar">
        <Wordmark href="/" />
        <LinkButton variant="text" href={SIGN_IN_PATH}>
          Sign in
        </LinkButton>
      </header>
      <main>
        <div className="hero">
          <div className="hero-text">
            <h1>Look after your regulars.</h1>
            <p>{SUMMARY}</p>
            <LinkButton href={SIGN_UP_PATH}>Set up your brand</LinkButton>
          </div>
          <figure className="card-figure" aria-label="A sample card">
            <SampleCard brand={SAMPLE_BRAND} />
          </figure>
        </div>
        <ul className="features">
          {FEATURES.map(({icon, title, text}) => (
            <li key={title}>
              <span className="icon-badge">
                <Icon path={icon} />
              </span>
              <div>
                <h2>{title}</h2>
                <p className="muted">{text}</p>
              </div>
            </li>
          ))}
        </ul>
      </main>
      <footer className="landing-footer hint">
        Looking for your own card? Scan the poster in the shop, or ask at the
        counter.
      </footer>
    </Document>
  );
}
