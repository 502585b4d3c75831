import {mdiEmailOutline} from '@mdi/js';
import type {Brand} from '@stampwell/domain';
import {LinkButton} from '../../components/LinkButton';
import {getUrlPath} from '../../paths';
import {MessagePage} from '../MessagePage';

interface ExistingMemberPageProps {
  brand: Brand;
}

/** The same for every member, so it does not reveal whether an email address is on file. */
export function ExistingMemberPage({brand}: ExistingMemberPageProps) {
  return (
    <MessagePage
      brand={brand}
      icon={mdiEmailOutline}
      title="Already have a card?"
      message="We cannot make a new card for that number. If its card has an email address, the link has been sent there. Otherwise ask at the counter, and the staff will open it on your phone.">
      <LinkButton href={getUrlPath(brand.joinUrl)}>
        Use another number
      </LinkButton>
    </MessagePage>
  );
}
