import type {ActiveCard} from '../../../features/cards/cardDescription';
import {assetUrls} from '../../assets/assets';
import {CustomerLayout} from '../CustomerLayout';
import {CardFace} from './CardFace';
import {GiftList} from './GiftList';
import {RewardList} from './RewardList';
import {UpdateList} from './UpdateList';

interface CardPageProps {
  card: ActiveCard;
}

export function CardPage({card}: CardPageProps) {
  return (
    <CustomerLayout
      brand={card.brand}
      title="Your card"
      head={<script type="module" src={assetUrls.refreshScript} />}>
      <CardFace card={card} />
      <div className="stack" id="card-details" data-refresh>
        <GiftList gifts={card.gifts} />
        <UpdateList card={card} />
        <RewardList rewards={card.brand.rewards} balance={card.balance} />
      </div>
    </CustomerLayout>
  );
}
