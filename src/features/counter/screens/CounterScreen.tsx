import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../../components/common/Screen';
import {ScrollContent} from '../../../components/common/ScrollContent';
import {StaleBanner} from '../../../components/common/StaleBanner';
import {AppText} from '../../../components/ui/AppText';
import {Dialog} from '../../../components/ui/Dialog';
import {GradientCard} from '../../../components/ui/GradientCard';
import {Icon} from '../../../components/ui/Icon';
import {Notice} from '../../../components/ui/Notice';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {Touchable} from '../../../components/ui/Touchable';
import {useQuery} from '../../../hooks/useQuery';
import type {RouteProps} from '../../../navigation/types';
import {
  useActionStore,
  useApi,
  useSession,
  useSessionStore,
} from '../../../store/context';
import {spacing} from '../../../theme';
import {CounterTile} from '../components/CounterTile';
import {RecentEntries} from '../components/RecentEntries';

export function CounterScreen({navigation}: RouteProps<'Counter'>) {
  const {brand, user, role} = useSession();
  const signOut = useSessionStore(state => state.signOut);
  const unconfirmedActions = useActionStore(state => state.unconfirmedActions);
  const entriesQuery = useQuery(useApi().counter.listRecentEntries, undefined);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isStaff = role === 'staff';

  return (
    <Screen
      title={brand.name}
      subtitle={`${user.name} at the counter`}
      onBack={isStaff ? undefined : navigation.goBack}
      actions={
        isStaff
          ? [
              {
                icon: 'account-switch',
                label: 'Sign out',
                onPress: () => setIsSigningOut(true),
              },
            ]
          : []
      }>
      <StaleBanner query={entriesQuery} />
      <ScrollContent onRefresh={entriesQuery.refresh}>
        {unconfirmedActions.map(({key, description}) => (
          <Notice
            key={key}
            tone="warning"
            title="Not confirmed yet"
            message={`${description}. You will see whether it was saved once the connection is back.`}
          />
        ))}
        <Touchable
          aria-label="Scan card"
          onPress={() => navigation.navigate('ScanCard')}>
          <GradientCard style={styles.scanCard}>
            <Icon name="qrcode-scan" size={76} color="onPrimary" />
            <AppText variant="headline" color="onPrimary">
              Scan card
            </AppText>
          </GradientCard>
        </Touchable>
        <View style={styles.tiles}>
          <CounterTile
            icon="ticket-confirmation-outline"
            label="Scan ticket"
            onPress={() => navigation.navigate('ScanTicket')}
          />
          <CounterTile
            icon="qrcode-plus"
            label="Join QR"
            onPress={() => navigation.navigate('JoinQr')}
          />
        </View>
        <SectionTitle>Your last entries</SectionTitle>
        <RecentEntries query={entriesQuery} />
      </ScrollContent>
      <Dialog
        isVisible={isSigningOut}
        title="Sign out?"
        message="The next person on shift only needs their PIN."
        confirmLabel="Sign out"
        onConfirm={signOut}
        onCancel={() => setIsSigningOut(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scanCard: {
    aspectRatio: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  tiles: {flexDirection: 'row', gap: spacing.md},
});
