import {
  type CounterCustomer,
  formatQuantity,
  type PostingResult,
} from '@stampwell/domain';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActionNotice} from '../../../../components/common/ActionNotice';
import {AppText} from '../../../../components/ui/AppText';
import {Button} from '../../../../components/ui/Button';
import {IconButton} from '../../../../components/ui/IconButton';
import {useAction} from '../../../../hooks/useAction';
import {useApi, useBrand} from '../../../../store/context';
import {colors, radii, spacing} from '../../../../theme';

interface StampControlsProps {
  customer: CounterCustomer;
  onResult(result: PostingResult): void;
}

export function StampControls({customer, onResult}: StampControlsProps) {
  const {stampsForGift} = useBrand();
  const addStamps = useAction(useApi().counter.addStamps, {onSaved: onResult});
  const [count, setCount] = useState(1);
  const stamps = formatQuantity(count, 'stamp');

  return (
    <>
      <ActionNotice action={addStamps} />
      <View style={styles.row}>
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label="Fewer stamps"
            isDisabled={addStamps.isUnresolved || count <= 1}
            onPress={() => setCount(count - 1)}
          />
          <AppText variant="subtitle" isCentered style={styles.count}>
            {count}
          </AppText>
          <IconButton
            icon="plus"
            label="More stamps"
            isDisabled={addStamps.isUnresolved || count >= stampsForGift}
            onPress={() => setCount(count + 1)}
          />
        </View>
        <Button
          label={`Add ${stamps}`}
          icon="stamper"
          isLoading={addStamps.isPending}
          onPress={() =>
            addStamps.run(
              {body: {customerId: customer.id, count}},
              `${stamps} for ${customer.name}`,
            )
          }
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  count: {minWidth: 22},
  button: {flex: 1},
});
