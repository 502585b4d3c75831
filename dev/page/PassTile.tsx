import {getCardTextColor} from '../../server/src/features/cards/cardColors';
import type {PassPreview} from './passPreviews';

const MAX_VISIBLE_NOTICES = 4;

interface PassTileProps {
  pass: PassPreview;
}

export function PassTile({pass}: PassTileProps) {
  const newestNotices = pass.notices.slice(-MAX_VISIBLE_NOTICES).reverse();
  return (
    <li className="pass-tile">
      <div
        className="pass"
        style={{background: pass.color, color: getCardTextColor(pass.color)}}>
        <h3>
          <img src={pass.logoUrl} alt="" />
          {pass.title}
          {pass.isVoided && <span className="pill">voided</span>}
        </h3>
        {pass.stripUrl && <img className="strip" src={pass.stripUrl} alt="" />}
        <dl>
          {pass.fields.map(({label, value}) => (
            <div key={label}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ))}
        </dl>
      </div>
      {newestNotices.length === 0 && <p className="muted">No notices yet.</p>}
      {newestNotices.map((text, index) => (
        <p key={index} className="notice">
          {text}
        </p>
      ))}
    </li>
  );
}
