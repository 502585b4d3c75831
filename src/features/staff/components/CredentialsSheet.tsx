import type {BrandSignIn} from '@stampwell/domain';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../components/ui/AppText';
import {BottomSheet} from '../../../components/ui/BottomSheet';
import {Button} from '../../../components/ui/Button';
import {GradientCard} from '../../../components/ui/GradientCard';
import {useBrand} from '../../../store/context';
import {spacing} from '../../../theme';
import {LabeledCode} from './LabeledCode';

export interface Credentials {
  name: string;
  pin: string;
}

interface CredentialsSheetProps {
  credentials: Credentials;
  /** Its code can be newer than the session's. */
  signIn: BrandSignIn | undefined;
  onClose(): void;
}

export function CredentialsSheet({
  credentials,
  signIn,
  onClose,
}: CredentialsSheetProps) {
  const brand = useBrand();
  return (
    <BottomSheet
      isVisible
      title={`Give these to ${credentials.name}`}
      onClose={onClose}>
      <GradientCard style={styles.card}>
        <LabeledCode
          label="Brand code"
          code={signIn?.brandCode ?? brand.code}
        />
        <LabeledCode label="PIN" code={credentials.pin} />
      </GradientCard>
      <AppText color="textMuted">
        They go under Staff on the sign-in screen. The PIN is not shown again,
        but you can always change it.
      </AppText>
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
