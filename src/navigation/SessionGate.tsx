import {RootToastHost} from '../components/common/RootToastHost';
import {SignInScreen} from '../features/auth/screens/SignInScreen';
import {ActionReportCard} from '../features/counter/components/ActionReportCard';
import {SessionContext, useSessionStore} from '../store/context';
import {getSessionScope} from '../store/sessionStore';
import {SessionSync} from './SessionSync';
import {SignedInStack} from './SignedInStack';

export function SessionGate() {
  const session = useSessionStore(state => state.session);
  if (!session) return <SignInScreen />;

  // The key discards every screen's state when the user or the brand changes.
  return (
    <SessionContext key={getSessionScope(session)} value={session}>
      <SessionSync />
      <SignedInStack />
      <RootToastHost />
      <ActionReportCard />
    </SessionContext>
  );
}
