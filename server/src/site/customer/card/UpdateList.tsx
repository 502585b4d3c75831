import {formatDay} from '@stampwell/domain';
import {mdiBullhornOutline} from '@mdi/js';
import {getLocalDay} from '../../../brandTime';
import type {ActiveCard} from '../../../features/cards/cardDescription';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';

interface UpdateListProps {
  card: ActiveCard;
}

export function UpdateList({card}: UpdateListProps) {
  if (card.updates.length === 0) return null;
  return (
    <Panel title="Updates">
      <ul className="list">
        {card.updates.map(({id, text, sentAt}) => (
          <ListRow
            key={id}
            icon={mdiBullhornOutline}
            title={text}
            detail={formatDay(getLocalDay(sentAt, card.brand.timeZone))}
          />
        ))}
      </ul>
    </Panel>
  );
}
