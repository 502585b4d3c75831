import {Router} from 'express';
import type {Context} from '../../../context';
import {countCustomers} from '../../../features/customers/queries';
import {readNotice} from '../../notices';
import {sendPage} from '../../sendPage';
import {getActor} from '../access';
import {OverviewPage} from './OverviewPage';

export function createOverviewRouter(context: Context): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const actor = getActor(response);
    const customerCount = await countCustomers(context.db, actor.brand.id);
    sendPage(
      response,
      <OverviewPage
        actor={actor}
        customerCount={customerCount}
        notice={readNotice(request)}
      />,
    );
  });

  return router;
}
