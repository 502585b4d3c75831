import {mdiApple, mdiGoogle} from '@mdi/js';
import type {WalletProvider} from '@stampwell/domain';
import {SAVE_PATH_SUFFIXES} from '../../../wallet/paths';
import {LinkButton} from '../../components/LinkButton';
import {getUrlPath} from '../../paths';

const BUTTONS: Record<WalletProvider, {label: string; icon: string}> = {
  apple: {label: 'Add to Apple Wallet', icon: mdiApple},
  google: {label: 'Add to Google Wallet', icon: mdiGoogle},
};

interface WalletButtonsProps {
  /** The URL of the card's or ticket's page. */
  pageUrl: string;
  providers: WalletProvider[];
}

export function WalletButtons({pageUrl, providers}: WalletButtonsProps) {
  return providers.map(provider => (
    <LinkButton
      key={provider}
      variant="wallet"
      icon={BUTTONS[provider].icon}
      href={getUrlPath(pageUrl) + SAVE_PATH_SUFFIXES[provider]}>
      {BUTTONS[provider].label}
    </LinkButton>
  ));
}
