import {useNavigation} from '@react-navigation/native';
import type {Customer} from '@stampwell/domain';
import {useState} from 'react';
import {View} from 'react-native';
import {BottomSheet} from '../../../components/ui/BottomSheet';
import {Divider} from '../../../components/ui/Divider';
import {MenuItem} from '../../../components/ui/MenuItem';
import {DeleteConfirmation} from './DeleteConfirmation';

const MENU_ITEMS = [
  {route: 'EditCustomer', icon: 'pencil-outline', label: 'Edit details'},
  {
    route: 'AdjustBalance',
    icon: 'plus-minus-variant',
    label: 'Adjust the balance',
  },
  {
    route: 'MissedBill',
    icon: 'receipt-text-plus-outline',
    label: 'Enter a missed bill',
  },
  {route: 'GiveGift', icon: 'gift-outline', label: 'Give a gift'},
  {
    route: 'ReplaceCard',
    icon: 'credit-card-refresh-outline',
    label: 'Replace the card',
  },
  {
    route: 'ChooseDuplicate',
    icon: 'call-merge',
    label: 'Merge with a duplicate',
  },
] as const;

interface CustomerMenuProps {
  customer: Customer;
  onClose(): void;
}

/** The deletion is confirmed inside this sheet, because iOS cannot open a modal while another closes. */
export function CustomerMenu({customer, onClose}: CustomerMenuProps) {
  const navigation = useNavigation();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <BottomSheet
      isVisible
      title={isConfirmingDeletion ? 'Delete this customer?' : customer.name}
      onClose={onClose}>
      {isConfirmingDeletion ? (
        <DeleteConfirmation customer={customer} onClose={onClose} />
      ) : (
        <View>
          {MENU_ITEMS.map(({route, ...item}) => (
            <MenuItem
              key={route}
              {...item}
              onPress={() => {
                onClose();
                navigation.navigate(route, {customer});
              }}
            />
          ))}
          <Divider />
          <MenuItem
            icon="trash-can-outline"
            label="Delete customer"
            isDestructive
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </View>
      )}
    </BottomSheet>
  );
}
