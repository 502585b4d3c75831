import type {Gift} from '@stampwell/domain';
import {ListCard} from '../../../components/ui/ListCard';
import {ListRow} from '../../../components/ui/ListRow';
import {Pill} from '../../../components/ui/Pill';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {describeGift} from '../describeCustomer';

interface GiftListProps {
  gifts: Gift[];
}

export function GiftList({gifts}: GiftListProps) {
  if (gifts.length === 0) return null;
  return (
    <>
      <SectionTitle>Gifts</SectionTitle>
      <ListCard>
        {gifts.map(gift => (
          <ListRow
            key={gift.id}
            icon="gift-outline"
            title={gift.title}
            subtitle={describeGift(gift)}
            trailing={<Pill label="Available" tone="success" />}
          />
        ))}
      </ListCard>
    </>
  );
}
