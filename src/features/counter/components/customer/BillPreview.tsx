import {
  calculateEarning,
  formatBalance,
  requiresApproval,
} from '@stampwell/domain';
import {Pill} from '../../../../components/ui/Pill';
import {useBrand} from '../../../../store/context';

interface BillPreviewProps {
  /** In minor units. */
  amount: number;
}

/** What a bill will earn, by the same rules that the server applies. */
export function BillPreview({amount}: BillPreviewProps) {
  const brand = useBrand();
  if (amount === 0)
    return <Pill tone="neutral" label="Type the bill’s total" />;
  if (requiresApproval(brand, amount))
    return <Pill tone="warning" label="A manager will check this bill" />;

  const earning = calculateEarning(brand, amount);
  return (
    <Pill
      tone={earning > 0 ? 'success' : 'neutral'}
      label={`Earns ${formatBalance(earning, brand.programType)}`}
    />
  );
}
