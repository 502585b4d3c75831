import {formatCount, type Update} from '@stampwell/domain';
import type {IconName} from '../../components/ui/Icon';
import type {PillProps} from '../../components/ui/Pill';
import type {ColorName} from '../../theme';

interface DeliveryLine {
  icon: IconName;
  color: ColorName;
  text: string;
}

const OUTCOMES: (DeliveryLine & {key: keyof Update['delivery']})[] = [
  {
    key: 'handedToWallet',
    icon: 'wallet-outline',
    color: 'success',
    text: 'handed to a wallet',
  },
  {
    key: 'webCardOnly',
    icon: 'web',
    color: 'textMuted',
    text: 'on the web card only',
  },
  {key: 'sending', icon: 'timer-sand', color: 'warning', text: 'still sending'},
  {
    key: 'failed',
    icon: 'alert-circle-outline',
    color: 'danger',
    text: 'failed to reach a wallet',
  },
];

/** One line for each outcome that has recipients. */
export function listDeliveryLines({delivery}: Update): DeliveryLine[] {
  return OUTCOMES.filter(({key}) => delivery[key] > 0).map(
    ({key, text, ...line}) => ({
      ...line,
      text: `${formatCount(delivery[key])} ${text}`,
    }),
  );
}

export function getDeliveryStatus({
  delivery,
  recipientCount,
}: Update): PillProps {
  if (delivery.sending > 0) return {label: 'Sending', tone: 'warning'};
  if (delivery.failed === 0) return {label: 'Sent', tone: 'success'};
  return delivery.failed === recipientCount
    ? {label: 'Failed', tone: 'danger'}
    : {label: 'Partly sent', tone: 'warning'};
}
