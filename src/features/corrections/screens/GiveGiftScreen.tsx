import {
  type Brand,
  correctionEndpoints,
  defineRequiredLine,
  formatQuantity,
  MAX_TITLE_LENGTH,
} from '@stampwell/domain';
import {SuggestionField} from '../../../components/common/SuggestionField';
import {AppText} from '../../../components/ui/AppText';
import type {RouteProps} from '../../../navigation/types';
import {useApi, useBrand} from '../../../store/context';
import {CorrectionLayout} from '../components/CorrectionLayout';
import {useCorrectionForm} from '../hooks/useCorrectionForm';

const MAX_SUGGESTED_GIFTS = 4;

const formSchema = correctionEndpoints.giveGift.body.extend({
  title: defineRequiredLine('gift', MAX_TITLE_LENGTH),
});

function suggestGifts({programType, giftTitle, rewards}: Brand): string[] {
  if (programType === 'stamps') return [giftTitle];
  const titles = new Set(rewards.map(reward => reward.title));
  return [...titles].slice(0, MAX_SUGGESTED_GIFTS);
}

export function GiveGiftScreen({navigation, route}: RouteProps<'GiveGift'>) {
  const {customer} = route.params;
  const brand = useBrand();
  const form = useCorrectionForm(useApi().corrections.giveGift, {
    schema: formSchema,
    defaultValues: {title: '', reason: ''},
    buildRequest: body => ({
      input: {params: {id: customer.id}, body},
      description: `Gift of ${body.title} for ${customer.name}`,
    }),
    savedTitle: 'Gift added',
    onSaved: navigation.goBack,
  });

  return (
    <CorrectionLayout
      title="Give a gift"
      subtitle={customer.name}
      submitLabel="Give the gift"
      form={form}>
      <AppText color="textMuted">
        It costs no {brand.programType}, and waits on their card{' '}
        {brand.giftLifetimeDays === null
          ? 'until it is handed over.'
          : `for ${formatQuantity(brand.giftLifetimeDays, 'day')}.`}
      </AppText>
      <SuggestionField
        {...form.fieldProps}
        name="title"
        label="Gift"
        icon="gift-outline"
        suggestions={suggestGifts(brand)}
      />
      <SuggestionField
        {...form.fieldProps}
        name="reason"
        label="Reason"
        suggestions={['Birthday', 'Apology', 'Thank you']}
      />
    </CorrectionLayout>
  );
}
