import {mdiStarOutline} from '@mdi/js';
import {formatBalance, type Reward} from '@stampwell/domain';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';
import {Pill} from '../../components/Pill';

interface RewardListProps {
  rewards: Reward[];
  balance: number;
}

export function RewardList({rewards, balance}: RewardListProps) {
  if (rewards.length === 0) return null;
  return (
    <Panel title="Rewards" description="Spend your points at the counter.">
      <ul className="list">
        {rewards.map(({id, title, cost}) => (
          <ListRow
            key={id}
            icon={mdiStarOutline}
            title={title}
            detail={formatBalance(cost, 'points')}>
            {cost <= balance && <Pill tone="success" label="Ready" />}
          </ListRow>
        ))}
      </ul>
    </Panel>
  );
}
