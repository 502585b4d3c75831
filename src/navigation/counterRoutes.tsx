import {CounterScreen} from '../features/counter/screens/CounterScreen';
import {JoinQrScreen} from '../features/counter/screens/JoinQrScreen';
import {Stack} from './stack';

/** The routes of every role. */
export const counterRoutes = (
  <Stack.Group>
    <Stack.Screen name="Counter" component={CounterScreen} />
    <Stack.Screen name="JoinQr" component={JoinQrScreen} />
  </Stack.Group>
);
