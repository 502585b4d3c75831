import {mdiCreditCardOffOutline} from '@mdi/js';
import type {Brand} from '@stampwell/domain';
import {LinkButton} from '../../components/LinkButton';
import {getUrlPath} from '../../paths';
import {MessagePage} from '../MessagePage';

interface VoidedCardPageProps {
  brand: Brand;
  notice?: string;
}

export function VoidedCardPage({brand, notice}: VoidedCardPageProps) {
  return (
    <MessagePage
      brand={brand}
      icon={mdiCreditCardOffOutline}
      title="This card is no longer valid"
      message={`It has been voided. ${notice ?? 'If it was replaced, ask at the counter for your new card.'}`}>
      <LinkButton href={getUrlPath(brand.joinUrl)}>Join again</LinkButton>
    </MessagePage>
  );
}
