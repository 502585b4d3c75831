import {mdiCreditCardCheckOutline, mdiTimerSandComplete} from '@mdi/js';
import type {Brand} from '@stampwell/domain';
import {Button} from '../../components/Button';
import {Form} from '../../forms/Form';
import type {FormState} from '../../forms/formState';
import {MessagePage} from '../MessagePage';

interface HandoffPageProps {
  brand: Brand;
  isUsable: boolean;
  form?: FormState;
}

export function HandoffPage({brand, isUsable, form}: HandoffPageProps) {
  if (!isUsable) {
    return (
      <MessagePage
        brand={brand}
        icon={mdiTimerSandComplete}
        title="This link has expired"
        message="It works once, for five minutes. Ask at the counter for a new one."
      />
    );
  }
  return (
    <MessagePage
      brand={brand}
      icon={mdiCreditCardCheckOutline}
      title="Your card is ready"
      message="This link works once. Open it on the phone where you want to keep your card.">
      <Form state={form}>
        <Button>Open my card</Button>
      </Form>
    </MessagePage>
  );
}
