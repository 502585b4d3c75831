import {CounterScreen} from '../features/counter/screens/CounterScreen';
import {JoinQrScreen} from '../features/counter/screens/JoinQrScreen';
import {ScanCardScreen} from '../features/counter/screens/ScanCardScreen';
import {ScanTicketScreen} from '../features/counter/screens/ScanTicketScreen';
import {Stack} from './stack';

/** The routes of every role. */
export const counterRoutes = (
  <Stack.Group>
    <Stack.Screen name="Counter" component={CounterScreen} />
    <Stack.Screen
      name="ScanCard"
      component={ScanCardScreen}
      options={{gestureEnabled: false}}
    />
    <Stack.Screen name="ScanTicket" component={ScanTicketScreen} />
    <Stack.Screen name="JoinQr" component={JoinQrScreen} />
  </Stack.Group>
);
