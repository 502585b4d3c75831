import {Screen} from '../../../components/common/Screen';
import {ScrollContent} from '../../../components/common/ScrollContent';
import {Button} from '../../../components/ui/Button';
import type {RouteProps} from '../../../navigation/types';
import {useSession, useSessionStore} from '../../../store/context';

export function CounterScreen({navigation}: RouteProps<'Counter'>) {
  const {brand, user} = useSession();
  const signOut = useSessionStore(state => state.signOut);
  return (
    <Screen
      title={brand.name}
      subtitle={`${user.name} at the counter`}
      onBack={navigation.canGoBack() ? navigation.goBack : undefined}
      actions={[{icon: 'account-switch', label: 'Sign out', onPress: signOut}]}>
      <ScrollContent>
        <Button label="Join QR" onPress={() => navigation.navigate('JoinQr')} />
      </ScrollContent>
    </Screen>
  );
}
