import {
  type CounterCustomer,
  formatAmount,
  formatBalance,
  formatMoney,
  parseDecimal,
  type PostingResult,
} from '@stampwell/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionNotice} from '../../../../components/common/ActionNotice';
import {Screen} from '../../../../components/common/Screen';
import {StaleBanner} from '../../../../components/common/StaleBanner';
import {Button} from '../../../../components/ui/Button';
import {useAction} from '../../../../hooks/useAction';
import {useLatestCallback} from '../../../../hooks/useLatestCallback';
import {useApi, useBrand} from '../../../../store/context';
import {spacing} from '../../../../theme';
import {joinDetails} from '../../../../utils/text';
import {applyAmountKey} from '../../applyAmountKey';
import {AmountDisplay} from './AmountDisplay';
import {AmountKeypad} from './AmountKeypad';
import {BillPreview} from './BillPreview';

interface BillStepProps {
  customer: CounterCustomer;
  onResult(result: PostingResult): void;
  onBack(): void;
}

export function BillStep({customer, onResult, onBack}: BillStepProps) {
  const brand = useBrand();
  const {currencyDecimals} = brand;
  const recordBill = useAction(useApi().counter.recordBill, {
    onSaved: onResult,
  });
  const [typedAmount, setTypedAmount] = useState('0');
  const minorUnits = parseDecimal(typedAmount, currencyDecimals, 'amount');
  const amount = formatAmount(minorUnits, currencyDecimals);
  const money = formatMoney(amount, brand);

  const handleKeyPress = useLatestCallback((key: string) => {
    if (recordBill.isUnresolved) return;
    recordBill.clearFailure();
    setTypedAmount(text => applyAmountKey(text, key, currencyDecimals));
  });

  return (
    <Screen
      title="Record bill"
      subtitle={joinDetails(
        customer.name,
        formatBalance(customer.balance, brand.programType),
      )}
      onBack={onBack}
      footer={
        <>
          <ActionNotice action={recordBill} />
          {recordBill.failure?.status !== 'unconfirmed' && (
            <>
              <AmountKeypad
                hasDecimals={currencyDecimals > 0}
                onKeyPress={handleKeyPress}
              />
              <Button
                label={minorUnits > 0 ? `Record ${money}` : 'Record'}
                isDisabled={minorUnits === 0}
                isLoading={recordBill.isPending}
                onPress={() =>
                  recordBill.run(
                    {body: {customerId: customer.id, amount}},
                    `Bill of ${money} for ${customer.name}`,
                  )
                }
              />
            </>
          )}
        </>
      }>
      {!recordBill.failure && <StaleBanner />}
      <View style={styles.display}>
        <AmountDisplay text={formatMoney(typedAmount, brand)} />
        {!recordBill.failure && <BillPreview amount={minorUnits} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  display: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
