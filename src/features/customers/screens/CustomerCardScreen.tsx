import {QueryView} from '../../../components/common/QueryView';
import {Screen} from '../../../components/common/Screen';
import {Button} from '../../../components/ui/Button';
import type {RouteProps} from '../../../navigation/types';
import {useBrand, useServices} from '../../../store/context';
import {CardDetails} from '../components/CardDetails';
import {useCustomerDetail} from '../hooks/useCustomerDetail';

export function CustomerCardScreen({
  navigation,
  route,
}: RouteProps<'CustomerCard'>) {
  const brand = useBrand();
  const {shareText} = useServices();
  const {detail, query} = useCustomerDetail(route.params.customerId);

  return (
    <Screen
      title="Card"
      subtitle={detail?.name}
      onBack={navigation.goBack}
      footer={
        detail && (
          <Button
            label="Share the link"
            icon="share-variant-outline"
            onPress={() =>
              shareText(`Your ${brand.name} card: ${detail.cardUrl}`)
            }
          />
        )
      }>
      <QueryView query={{...query, data: detail}}>
        {customer => <CardDetails customer={customer} />}
      </QueryView>
    </Screen>
  );
}
