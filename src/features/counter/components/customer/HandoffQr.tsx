import {QrCode} from '../../../../components/common/QrCode';
import {AppText} from '../../../../components/ui/AppText';
import {useMaxBrightness} from '../../../../hooks/useMaxBrightness';
import {formatCountdown} from '../../../../utils/dates';

interface HandoffQrProps {
  url: string;
  secondsLeft: number;
}

export function HandoffQr({url, secondsLeft}: HandoffQrProps) {
  useMaxBrightness();
  return (
    <>
      <QrCode value={url} label="QR code that opens the card" maxSize={260} />
      <AppText color="textMuted" isCentered>
        They scan it with their camera. It works once, for the next{' '}
        {formatCountdown(secondsLeft)}.
      </AppText>
    </>
  );
}
