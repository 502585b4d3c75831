import {mdiTicketOutline} from '@mdi/js';
import type {Brand} from '@stampwell/domain';
import {MessagePage} from '../MessagePage';

interface ErasedTicketPageProps {
  brand: Brand;
}

export function ErasedTicketPage({brand}: ErasedTicketPageProps) {
  return (
    <MessagePage
      brand={brand}
      icon={mdiTicketOutline}
      title="This ticket is no longer valid"
      message="Its guest’s details have been erased. Register again for a new ticket."
    />
  );
}
