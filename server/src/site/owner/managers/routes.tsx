import {emailSchema, parseInput} from '@stampwell/domain';
import {secondsInDay} from 'date-fns/constants';
import {Router} from 'express';
import * as z from 'zod';
import type {Context} from '../../../context';
import type {Actor} from '../../../features/auth/actor';
import {addManager, removeManager} from '../../../features/brands/managers';
import {listMembers} from '../../../features/brands/memberQueries';
import type {RateLimit} from '../../../http/rateLimiter';
import type {FormState} from '../../forms/formState';
import {handleForm} from '../../forms/handleForm';
import {runOnce} from '../../forms/runOnce';
import {addNotice, readNotice} from '../../notices';
import {readIdParam} from '../../params';
import {buildBrandPath} from '../../paths';
import {sendPage} from '../../sendPage';
import {getActor} from '../access';
import {ConfirmPage} from '../ConfirmPage';
import {ManagersPage} from './ManagersPage';

const managerSchema = z.object({email: emailSchema});

/** Each addition sends an email to an address of the owner's choosing. */
const DAILY_ADDITION_LIMIT: RateLimit = {
  name: 'manager-additions',
  maxAttempts: 50,
  windowSeconds: secondsInDay,
  message: 'Too many managers were added today. Try again tomorrow.',
};

function buildListPath({brand}: Actor): string {
  return buildBrandPath(brand.id, 'managers');
}

export function createManagerRouter(context: Context): Router {
  const router = Router();

  async function renderManagersPage(
    owner: Actor,
    feedback: {notice?: string; form?: FormState},
  ) {
    const members = await listMembers(context.db, owner.brand.id);
    return <ManagersPage actor={owner} members={members} {...feedback} />;
  }

  router.get('/', async (request, response) => {
    sendPage(
      response,
      await renderManagersPage(getActor(response), {
        notice: readNotice(request),
      }),
    );
  });

  router.post('/', (request, response) => {
    const owner = getActor(response);
    return handleForm(context, request, response, {
      async submit({values, key}) {
        const {email} = parseInput(managerSchema, values);
        await context.rateLimiter.consume(DAILY_ADDITION_LIMIT, owner.name);
        await runOnce(context, owner.brand.id, key, async tx => {
          const manager = await addManager(tx, owner, email);
          return {managerId: manager.id};
        });
        return addNotice(buildListPath(owner), 'manager_added');
      },
      renderPage: form => renderManagersPage(owner, {form}),
    });
  });

  router.get('/:managerId/remove', async (request, response) => {
    const owner = getActor(response);
    const members = await listMembers(context.db, owner.brand.id);
    const manager = members.find(
      ({id, role}) => role === 'manager' && id === request.params.managerId,
    );
    if (!manager) return response.redirect(303, buildListPath(owner));
    sendPage(
      response,
      <ConfirmPage
        actor={owner}
        section="managers"
        actionLabel="Remove manager"
        subject={manager.email}
        backPath={buildListPath(owner)}>
        They lose access at once, here and in the app. What they recorded stays
        in the history.
      </ConfirmPage>,
    );
  });

  router.post('/:managerId/remove', (request, response) => {
    const owner = getActor(response);
    return handleForm(context, request, response, {
      async submit() {
        await removeManager(context, owner, readIdParam(request, 'managerId'));
        return addNotice(buildListPath(owner), 'manager_removed');
      },
      renderPage: form => renderManagersPage(owner, {form}),
    });
  });

  return router;
}
