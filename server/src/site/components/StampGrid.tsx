import {mdiCheckBold, mdiGiftOutline} from '@mdi/js';
import {range} from 'es-toolkit';
import {Icon} from './Icon';

interface StampGridProps {
  stampCount: number;
  stampsForGift: number;
}

/** Decorative: the text beside it gives the same count. */
export function StampGrid({stampCount, stampsForGift}: StampGridProps) {
  return (
    <div className="stamp-grid" aria-hidden="true">
      {range(stampsForGift).map(index =>
        index < stampCount ? (
          <span key={index} className="stamp stamp-filled">
            <Icon path={mdiCheckBold} />
          </span>
        ) : (
          <span key={index} className="stamp">
            {index === stampsForGift - 1 && <Icon path={mdiGiftOutline} />}
          </span>
        ),
      )}
    </div>
  );
}
