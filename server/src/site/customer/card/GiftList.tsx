import {mdiGiftOutline} from '@mdi/js';
import type {Gift} from '@stampwell/domain';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';
import {Pill} from '../../components/Pill';
import {formatDate} from '../../../dateFormats';

interface GiftListProps {
  gifts: Gift[];
}

export function GiftList({gifts}: GiftListProps) {
  if (gifts.length === 0) return null;
  return (
    <Panel
      title="Your gifts"
      description="Show your card at the counter to collect.">
      <ul className="list">
        {gifts.map(({id, title, expiresOn}) => (
          <ListRow
            key={id}
            icon={mdiGiftOutline}
            title={title}
            detail={expiresOn && `Use by ${formatDate(expiresOn)}`}>
            <Pill tone="success" label="Ready" />
          </ListRow>
        ))}
      </ul>
    </Panel>
  );
}
