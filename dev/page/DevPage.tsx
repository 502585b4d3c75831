import {palette} from '@stampwell/domain';
import {kebabCase, mapKeys} from 'es-toolkit';
import type {DemoDescription} from '../demo/describeDemo';
import type {ReceivedMail} from '../mailInbox';
import type {DevNetwork} from '../network';
import type {WalletStandIns} from '../wallets/standIns';
import {BrandSection} from './BrandSection';
import {Inbox} from './Inbox';
import {QrImage} from './QrImage';
import {WalletSections} from './WalletSections';

const COLOR_VARIABLES = mapKeys(
  palette,
  (_color, name) => `--${kebabCase(name)}`,
);

interface DevPageProps {
  demos: DemoDescription[];
  messages: ReceivedMail[];
  network: DevNetwork;
  wallets: WalletStandIns;
}

export function DevPage({demos, messages, network, wallets}: DevPageProps) {
  return (
    <html lang="en-GB" style={COLOR_VARIABLES}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Stampwell dev page</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/dev/font/500.css" />
        <link rel="stylesheet" href="/dev/font/800.css" />
        <link rel="stylesheet" href="/dev/assets/page.css" />
        <script type="module" src="/dev/assets/refreshFragments.js" />
      </head>
      <body>
        <header>
          <h1>Stampwell dev page</h1>
          <nav>
            <a href="/" target="_blank">
              Open the website
            </a>
            <a href={network.browserAppUrl} target="_blank">
              Open the app
            </a>
          </nav>
        </header>
        <main>
          <div className="column">
            <section className="card">
              <h2>Inbox</h2>
              <div id="inbox" data-fragment-url="/dev/inbox" aria-live="polite">
                <Inbox messages={messages} />
              </div>
            </section>
            {network.expoGoUrl && (
              <section className="card">
                <h2>On a phone</h2>
                <p className="muted">
                  Install Expo Go, join this computer’s network and scan this
                  code.
                </p>
                <QrImage text={network.expoGoUrl} />
                <code>{network.expoGoUrl}</code>
              </section>
            )}
          </div>
          <div className="column">
            {demos.map(demo => (
              <BrandSection key={demo.brand.id} demo={demo} />
            ))}
            <div className="column" data-fragment-url="/dev/wallets">
              <WalletSections wallets={wallets} />
            </div>
          </div>
        </main>
      </body>
    </html>
  );
}
