import {Router} from 'express';
import type {Context} from '../../../context';
import {listMemberships} from '../../../features/brands/memberQueries';
import {canCreateBrand} from '../../../features/brands/signUp';
import {sendPage} from '../../sendPage';
import {getSignedInEmail} from '../access';
import {BrandListPage} from './BrandListPage';

export function createBrandListRouter({db, settings}: Context): Router {
  return Router().get('/', async (_request, response) => {
    const email = getSignedInEmail(response);
    sendPage(
      response,
      <BrandListPage
        email={email}
        memberships={await listMemberships(db, email)}
        canCreateBrand={canCreateBrand(settings, email)}
      />,
    );
  });
}
