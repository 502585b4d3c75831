import {mdiGiftOutline} from '@mdi/js';
import {formatDay, type Gift} from '@stampwell/domain';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';

interface GiftListProps {
  gifts: Gift[];
}

export function GiftList({gifts}: GiftListProps) {
  if (gifts.length === 0) return null;
  return (
    <Panel title="Your gifts" description="Collect them at the counter.">
      <ul className="list">
        {gifts.map(({id, title, expiresOn}) => (
          <ListRow
            key={id}
            icon={mdiGiftOutline}
            title={title}
            detail={expiresOn && `Use by ${formatDay(expiresOn)}`}
          />
        ))}
      </ul>
    </Panel>
  );
}
