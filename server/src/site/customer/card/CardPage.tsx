import type {WalletProvider} from '@stampwell/domain';
import type {ActiveCard} from '../../../features/cards/cardDescription';
import type {CardEvent} from '../../../features/events/registration';
import {Notice} from '../../components/Notice';
import type {FormState} from '../../forms/formState';
import {CustomerLayout} from '../CustomerLayout';
import {ProgramTerms} from '../ProgramTerms';
import {WalletButtons} from '../wallet/WalletButtons';
import {CardFace} from './CardFace';
import {CardHead} from './CardHead';
import {CardSettings} from './CardSettings';
import {EventList} from './EventList';
import {GiftList} from './GiftList';
import {HomeScreenHelp} from './HomeScreenHelp';
import {RewardList} from './RewardList';
import {UpdateList} from './UpdateList';

interface CardPageProps {
  card: ActiveCard;
  events: CardEvent[];
  walletProviders: WalletProvider[];
  notice?: string;
  form?: FormState;
}

export function CardPage({
  card,
  events,
  walletProviders,
  notice,
  form,
}: CardPageProps) {
  return (
    <CustomerLayout
      brand={card.brand}
      title="Your card"
      head={<CardHead card={card} />}>
      <h1 className="visually-hidden">Your loyalty card</h1>
      {notice && <Notice tone="success">{notice}</Notice>}
      {form && <Notice tone="danger">{form.message}</Notice>}
      <CardFace card={card} />
      <WalletButtons pageUrl={card.url} providers={walletProviders} />
      <div className="stack" id="card-details" data-refresh>
        <GiftList gifts={card.gifts} />
        <UpdateList card={card} />
        <EventList card={card} events={events} />
        <RewardList rewards={card.brand.rewards} balance={card.balance} />
      </div>
      <HomeScreenHelp />
      <ProgramTerms brand={card.brand} />
      <CardSettings card={card} />
    </CustomerLayout>
  );
}
