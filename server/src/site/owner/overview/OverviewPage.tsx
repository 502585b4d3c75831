import {formatQuantity} from '@stampwell/domain';
import type {Actor} from '../../../features/auth/actor';
import {Panel} from '../../components/Panel';
import {OwnerLayout} from '../OwnerLayout';

interface OverviewPageProps {
  actor: Actor;
  customerCount: number;
}

export function OverviewPage({actor, customerCount}: OverviewPageProps) {
  return (
    <OwnerLayout
      actor={actor}
      section=""
      title="Overview"
      description={formatQuantity(customerCount, 'customer')}>
      <Panel title="Brand code">{actor.brand.code}</Panel>
    </OwnerLayout>
  );
}
