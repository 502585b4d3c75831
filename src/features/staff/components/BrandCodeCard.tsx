import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/ui/Button';
import {GradientCard} from '../../../components/ui/GradientCard';
import {useMutation} from '../../../hooks/useMutation';
import {useApi} from '../../../store/context';
import {spacing} from '../../../theme';
import {ConfirmChangeDialog} from './ConfirmChangeDialog';
import {LabeledCode} from './LabeledCode';

interface BrandCodeCardProps {
  brandCode: string;
}

export function BrandCodeCard({brandCode}: BrandCodeCardProps) {
  const changeBrandCode = useMutation(useApi().staff.changeBrandCode);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <GradientCard style={styles.card}>
        <LabeledCode label="Brand code" code={brandCode} />
        <Button
          label="Change"
          accessibilityLabel="Change the brand code"
          variant="inverse"
          isCompact
          onPress={() => setIsConfirming(true)}
        />
      </GradientCard>
      {isConfirming && (
        <ConfirmChangeDialog
          title="Change the brand code?"
          message="The old code stops working. Staff stay signed in, and need the new code the next time they sign in. Cards and the join QR are not affected."
          confirmLabel="Change the code"
          applyChange={changeBrandCode.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    padding: spacing.lg,
  },
});
