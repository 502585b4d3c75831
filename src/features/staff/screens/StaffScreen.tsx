import {useState} from 'react';
import {EmptyState} from '../../../components/common/EmptyState';
import {PagedList} from '../../../components/common/PagedList';
import {Screen} from '../../../components/common/Screen';
import {Button} from '../../../components/ui/Button';
import {usePagedQuery} from '../../../hooks/usePagedQuery';
import {usePolling} from '../../../hooks/usePolling';
import {useApi} from '../../../store/context';
import {AddLoginSheet} from '../components/AddLoginSheet';
import {BrandCodeCard} from '../components/BrandCodeCard';
import {
  type Credentials,
  CredentialsSheet,
} from '../components/CredentialsSheet';
import {LoginEditor} from '../components/LoginEditor';
import {LoginRow} from '../components/LoginRow';
import {SignInLockNotice} from '../components/SignInLockNotice';

/** Locks start and expire without a live notification. */
const LOCK_POLL_INTERVAL_MS = 30_000;

export function StaffScreen() {
  const query = usePagedQuery(useApi().staff.listLogins, {query: {}});
  usePolling(query, LOCK_POLL_INTERVAL_MS);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const [credentials, setCredentials] = useState<Credentials>();
  const signIn = query.data?.signIn;
  const selectedLogin = query.items.find(login => login.id === selectedId);

  function closeSheets() {
    setIsAdding(false);
    setSelectedId(undefined);
    setCredentials(undefined);
  }

  function showCredentials(savedCredentials: Credentials) {
    closeSheets();
    setCredentials(savedCredentials);
  }

  return (
    <Screen
      title="Staff"
      subtitle="Who can sign in at the counter"
      footer={
        <Button
          label="Add a login"
          icon="plus"
          onPress={() => setIsAdding(true)}
        />
      }>
      <PagedList
        query={query}
        header={
          signIn && (
            <>
              <SignInLockNotice signIn={signIn} />
              <BrandCodeCard brandCode={signIn.brandCode} />
            </>
          )
        }
        renderItem={login => (
          <LoginRow login={login} onPress={() => setSelectedId(login.id)} />
        )}
        emptyState={
          <EmptyState
            icon="badge-account-outline"
            title="No logins yet"
            message="Give each person their own, so that the history shows who did what."
          />
        }
      />
      {isAdding && (
        <AddLoginSheet onSaved={showCredentials} onClose={closeSheets} />
      )}
      {selectedLogin && (
        <LoginEditor
          login={selectedLogin}
          onPinChanged={showCredentials}
          onClose={closeSheets}
        />
      )}
      {credentials && (
        <CredentialsSheet
          credentials={credentials}
          signIn={signIn}
          onClose={closeSheets}
        />
      )}
    </Screen>
  );
}
