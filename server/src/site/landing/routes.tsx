import {Router} from 'express';
import type {Context} from '../../context';
import {findSignedInEmail} from '../owner/access';
import {getStartPath} from '../owner/startPath';
import {sendPage} from '../sendPage';
import {LandingPage} from './LandingPage';

export function createLandingRouter(context: Context): Router {
  return Router().get('/', async (request, response) => {
    const email = await findSignedInEmail(context, request);
    if (email)
      return response.redirect(303, await getStartPath(context, email));

    // The only page that search engines may list.
    response.removeHeader('X-Robots-Tag');
    sendPage(response, <LandingPage />);
  });
}
