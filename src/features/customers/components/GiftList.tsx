import {formatDay, type Gift} from '@stampwell/domain';
import {ListCard} from '../../../components/ui/ListCard';
import {ListRow} from '../../../components/ui/ListRow';
import {Pill} from '../../../components/ui/Pill';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {formatRelativeDay} from '../../../utils/dates';

interface GiftListProps {
  gifts: Gift[];
}

export function GiftList({gifts}: GiftListProps) {
  if (gifts.length === 0) return null;
  return (
    <>
      <SectionTitle>Gifts</SectionTitle>
      <ListCard>
        {gifts.map(({id, title, origin, earnedAt, expiresOn}) => (
          <ListRow
            key={id}
            icon="gift-outline"
            title={title}
            subtitle={`${origin === 'given' ? 'Given' : 'Earned'} ${formatRelativeDay(earnedAt)}`}
            note={
              expiresOn
                ? `Use by ${formatDay(expiresOn, 'd MMM yyyy')}`
                : undefined
            }
            trailing={<Pill label="Available" tone="success" />}
          />
        ))}
      </ListCard>
    </>
  );
}
