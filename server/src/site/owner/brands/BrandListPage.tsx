import {mdiChevronRight, mdiPlus, mdiStorefrontOutline} from '@mdi/js';
import {capitalize} from 'es-toolkit';
import type {Membership} from '../../../features/brands/memberQueries';
import {EmptyState} from '../../components/EmptyState';
import {Icon} from '../../components/Icon';
import {LinkButton} from '../../components/LinkButton';
import {ListRow} from '../../components/ListRow';
import {Panel} from '../../components/Panel';
import {buildBrandPath, NEW_BRAND_PATH} from '../../paths';
import {AccountLayout} from '../AccountLayout';

interface BrandListPageProps {
  email: string;
  memberships: Membership[];
  canCreateBrand: boolean;
}

export function BrandListPage({
  email,
  memberships,
  canCreateBrand,
}: BrandListPageProps) {
  return (
    <AccountLayout title="Your brands" description={`Signed in as ${email}`}>
      <Panel>
        {memberships.length === 0 ? (
          <EmptyState icon={mdiStorefrontOutline} title="No brands">
            To help run a brand, ask its owner to add this address as a manager.
          </EmptyState>
        ) : (
          <ul className="list">
            {memberships.map(({brandId, brandName, role}) => (
              <ListRow
                key={brandId}
                icon={mdiStorefrontOutline}
                title={brandName}
                detail={capitalize(role)}
                href={buildBrandPath(brandId)}>
                <Icon path={mdiChevronRight} />
              </ListRow>
            ))}
          </ul>
        )}
      </Panel>
      {canCreateBrand && (
        <LinkButton href={NEW_BRAND_PATH} icon={mdiPlus}>
          Set up a new brand
        </LinkButton>
      )}
    </AccountLayout>
  );
}
