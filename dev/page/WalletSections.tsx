import {sortBy} from 'es-toolkit';
import type {WalletStandIns} from '../wallets/standIns';
import {listApplePreviews, listGooglePreviews} from './passPreviews';
import {PassTile} from './PassTile';

interface WalletSectionsProps {
  wallets: WalletStandIns;
}

export function WalletSections({wallets}: WalletSectionsProps) {
  const passesByWallet = {
    'Apple Wallet': wallets.iphones.flatMap(listApplePreviews),
    'Google Wallet': listGooglePreviews(wallets.google.issuer),
  };
  return Object.entries(passesByWallet).map(([name, passes]) => (
    <section key={name} className="card">
      <h2>
        {name}
        <span className="pill">simulated</span>
      </h2>
      <p className="muted">
        Each pass as the wallet holds it now, with its latest lock-screen
        notices.
      </p>
      <ul className="passes">
        {sortBy(passes, ['title', pass => pass.fields[0]?.value]).map(pass => (
          <PassTile key={pass.id} pass={pass} />
        ))}
      </ul>
    </section>
  ));
}
