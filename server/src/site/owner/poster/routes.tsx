import {Router} from 'express';
import {sendPage} from '../../sendPage';
import {getActor} from '../access';
import {PosterPage} from './PosterPage';

export function createPosterRouter(): Router {
  return Router().get('/', (_request, response) =>
    sendPage(response, <PosterPage actor={getActor(response)} />),
  );
}
