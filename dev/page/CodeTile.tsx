import {QrImage} from './QrImage';
import {SiteLink} from './SiteLink';

interface CodeTileProps {
  name: string;
  detail?: string;
  code: string;
  url: string;
  linkText: string;
}

export function CodeTile({name, detail, code, url, linkText}: CodeTileProps) {
  return (
    <li className="tile">
      <strong>{name}</strong>
      {detail && <span className="muted">{detail}</span>}
      <QrImage text={code} />
      <code>{code}</code>
      <SiteLink url={url}>{linkText}</SiteLink>
    </li>
  );
}
