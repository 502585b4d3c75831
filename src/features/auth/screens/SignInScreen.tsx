import {useState} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Notice} from '../../../components/ui/Notice';
import {SegmentedControl} from '../../../components/ui/SegmentedControl';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useSessionStore} from '../../../store/context';
import {colors, radii, spacing} from '../../../theme';
import {MemberSignIn} from '../components/MemberSignIn';
import {StaffSignInForm} from '../components/StaffSignInForm';
import {Wordmark} from '../components/Wordmark';

const METHODS = [
  {value: 'email', label: 'Email'},
  {value: 'staff', label: 'Staff'},
];

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const brandCode = useSessionStore(state => state.brandCode);
  const endMessage = useSessionStore(state => state.endMessage);
  const [method, setMethod] = useState(brandCode ? 'staff' : 'email');

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.backdrop, {paddingTop: insets.top}]}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {!isKeyboardVisible && <Wordmark />}
          <View
            style={[styles.panel, {paddingBottom: insets.bottom + spacing.xl}]}>
            <SegmentedControl
              label="Sign in with"
              options={METHODS}
              value={method}
              onChange={setMethod}
            />
            {endMessage && <Notice tone="warning" title={endMessage} />}
            {/* Both forms stay mounted, so that switching tabs keeps what was typed. */}
            <View style={[styles.form, method !== 'email' && styles.hidden]}>
              <MemberSignIn />
            </View>
            <View style={[styles.form, method !== 'staff' && styles.hidden]}>
              <StaffSignInForm />
            </View>
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.card},
  backdrop: {flex: 1, backgroundColor: colors.primary},
  content: {flexGrow: 1},
  panel: {
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  form: {gap: spacing.lg},
  hidden: {display: 'none'},
});
