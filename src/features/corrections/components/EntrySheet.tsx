import {useNavigation} from '@react-navigation/native';
import type {Transaction} from '@stampwell/domain';
import {View} from 'react-native';
import {BottomSheet} from '../../../components/ui/BottomSheet';
import {Button} from '../../../components/ui/Button';
import {Divider} from '../../../components/ui/Divider';
import {MenuItem} from '../../../components/ui/MenuItem';
import {useBrand} from '../../../store/context';
import {getTransactionLabel} from '../../../utils/describeTransaction';
import {isCorrectable} from '../correctionRules';
import {EntryFacts} from './EntryFacts';

const ENTRY_CORRECTIONS = [
  {
    route: 'ReverseEntry',
    icon: 'undo-variant',
    label: 'Reverse this entry',
    isDestructive: true,
  },
] as const;

const BILL_CORRECTIONS = [
  {route: 'RefundBill', icon: 'cash-refund', label: 'Refund part of it'},
  {
    route: 'ChooseBillCustomer',
    icon: 'account-arrow-right-outline',
    label: 'Move to another customer',
  },
  ...ENTRY_CORRECTIONS,
] as const;

interface EntrySheetProps {
  entry: Transaction;
  onClose(): void;
}

/** A history entry's details, and the corrections that it allows. */
export function EntrySheet({entry, onClose}: EntrySheetProps) {
  const navigation = useNavigation();
  const {title} = getTransactionLabel(entry, useBrand());
  const corrections =
    entry.type === 'bill' ? BILL_CORRECTIONS : ENTRY_CORRECTIONS;

  function openRequests() {
    onClose();
    navigation.navigate('Tabs', {screen: 'Requests'}, {pop: true});
  }

  return (
    <BottomSheet isVisible title={title} onClose={onClose}>
      <EntryFacts entry={entry} />
      {entry.status === 'pending' && (
        <Button label="Decide in Requests" onPress={openRequests} />
      )}
      {isCorrectable(entry) && (
        <>
          <Divider />
          <View>
            {corrections.map(({route, ...item}) => (
              <MenuItem
                key={route}
                {...item}
                onPress={() => {
                  onClose();
                  navigation.navigate(route, {entry});
                }}
              />
            ))}
          </View>
        </>
      )}
    </BottomSheet>
  );
}
