import {mdiAccountRemoveOutline} from '@mdi/js';
import {formatBalance, formatQuantity} from '@stampwell/domain';
import type {ActiveCard} from '../../../features/cards/cardDescription';
import {Button} from '../../components/Button';
import {LinkButton} from '../../components/LinkButton';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {TextField} from '../../forms/TextField';
import {getUrlPath} from '../../paths';
import {MessagePage} from '../MessagePage';

interface LeavePageProps {
  card: ActiveCard;
  form?: FormState;
}

export function LeavePage({card, form}: LeavePageProps) {
  const balance = formatBalance(card.balance, card.brand.programType);
  const gifts =
    card.gifts.length > 0
      ? `, ${formatQuantity(card.gifts.length, 'gift')}`
      : '';
  return (
    <MessagePage
      brand={card.brand}
      icon={mdiAccountRemoveOutline}
      title="Leave the programme?"
      message={`Your details are erased and this card stops working. You lose ${balance}${gifts} and any tickets on this card. This cannot be undone.`}>
      <p className="hint">
        An unused ticket that is not on this card stays valid, and keeps your
        name on its guest list.
      </p>
      <Form state={form}>
        <TextField
          name="mobile"
          label="Mobile number"
          hint="Type the number that you joined with, to confirm."
          type="tel"
          autoComplete="off"
          required
        />
        <Button variant="danger">Leave and erase my details</Button>
        <LinkButton href={getUrlPath(card.url)}>Keep my card</LinkButton>
      </Form>
    </MessagePage>
  );
}
