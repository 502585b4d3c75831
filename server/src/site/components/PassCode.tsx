import {formatCode} from '@stampwell/domain';
import {QrCode} from './QrCode';

interface PassCodeProps {
  code: string;
  label: string;
}

/** The QR of a card or ticket, with its code for typing. */
export function PassCode({code, label}: PassCodeProps) {
  return (
    <div className="pass-code">
      <QrCode value={code} label={label} />
      <p>{formatCode(code)}</p>
    </div>
  );
}
