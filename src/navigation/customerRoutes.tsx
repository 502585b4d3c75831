import {AdjustBalanceScreen} from '../features/corrections/screens/AdjustBalanceScreen';
import {ChooseBillCustomerScreen} from '../features/corrections/screens/ChooseBillCustomerScreen';
import {ChooseDuplicateScreen} from '../features/corrections/screens/ChooseDuplicateScreen';
import {GiveGiftScreen} from '../features/corrections/screens/GiveGiftScreen';
import {MergeCustomersScreen} from '../features/corrections/screens/MergeCustomersScreen';
import {MissedBillScreen} from '../features/corrections/screens/MissedBillScreen';
import {MoveBillScreen} from '../features/corrections/screens/MoveBillScreen';
import {RefundBillScreen} from '../features/corrections/screens/RefundBillScreen';
import {ReplaceCardScreen} from '../features/corrections/screens/ReplaceCardScreen';
import {ReverseEntryScreen} from '../features/corrections/screens/ReverseEntryScreen';
import {AddCustomerScreen} from '../features/customers/screens/AddCustomerScreen';
import {CustomerCardScreen} from '../features/customers/screens/CustomerCardScreen';
import {CustomerDetailScreen} from '../features/customers/screens/CustomerDetailScreen';
import {EditCustomerScreen} from '../features/customers/screens/EditCustomerScreen';
import {ServeCustomerScreen} from '../features/customers/screens/ServeCustomerScreen';
import {Stack} from './stack';

/** The routes in which owners and managers look after one customer. */
export const customerRoutes = (
  <Stack.Group>
    <Stack.Screen name="AddCustomer" component={AddCustomerScreen} />
    <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <Stack.Screen name="EditCustomer" component={EditCustomerScreen} />
    <Stack.Screen name="CustomerCard" component={CustomerCardScreen} />
    <Stack.Screen
      name="ServeCustomer"
      component={ServeCustomerScreen}
      options={{gestureEnabled: false}}
    />
    <Stack.Screen name="ReverseEntry" component={ReverseEntryScreen} />
    <Stack.Screen name="RefundBill" component={RefundBillScreen} />
    <Stack.Screen
      name="ChooseBillCustomer"
      component={ChooseBillCustomerScreen}
    />
    <Stack.Screen name="MoveBill" component={MoveBillScreen} />
    <Stack.Screen name="AdjustBalance" component={AdjustBalanceScreen} />
    <Stack.Screen name="MissedBill" component={MissedBillScreen} />
    <Stack.Screen name="GiveGift" component={GiveGiftScreen} />
    <Stack.Screen name="ReplaceCard" component={ReplaceCardScreen} />
    <Stack.Screen name="ChooseDuplicate" component={ChooseDuplicateScreen} />
    <Stack.Screen name="MergeCustomers" component={MergeCustomersScreen} />
  </Stack.Group>
);
