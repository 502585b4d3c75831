import {dirname, join} from 'node:path';
import express, {type RequestHandler, Router} from 'express';
import {toString as renderQrCode} from 'qrcode';
import {renderToStaticMarkup} from 'react-dom/server';
import type {Context} from '../../server/src/context';
import {describeDemo} from '../demo/describeDemo';
import type {MailInbox} from '../mailInbox';
import {type DevNetwork, isLoopback} from '../network';
import type {WalletStandIns} from '../wallets/standIns';
import {DevPage} from './DevPage';
import {Inbox} from './Inbox';
import {WalletSections} from './WalletSections';

const FONT_DIRECTORY = dirname(require.resolve('@fontsource/nunito/500.css'));

/** The page shows sign-in codes. Checking the Host header also stops DNS rebinding. */
const requireLoopback: RequestHandler = (request, response, next) => {
  if (
    isLoopback(request.socket.remoteAddress) &&
    isLoopback(request.hostname)
  ) {
    next();
  } else {
    response
      .status(403)
      .type('text')
      .send(
        'Open the dev page at localhost, on the computer that runs Stampwell.',
      );
  }
};

export function createDevPageRouter(
  context: Context,
  inbox: MailInbox,
  wallets: WalletStandIns,
  network: DevNetwork,
): Router {
  const router = Router();
  router.use(requireLoopback);
  router.use('/assets', express.static(join(__dirname, 'assets')));
  router.use('/font', express.static(FONT_DIRECTORY));

  router.get('/', async (_request, response) => {
    const demos = await describeDemo(context);
    const page = (
      <DevPage
        demos={demos}
        messages={inbox.messages}
        network={network}
        wallets={wallets}
      />
    );
    response.send(`<!doctype html>${renderToStaticMarkup(page)}`);
  });
  router.get('/inbox', (_request, response) => {
    response.send(renderToStaticMarkup(<Inbox messages={inbox.messages} />));
  });
  router.get('/wallets', (_request, response) => {
    response.send(renderToStaticMarkup(<WalletSections wallets={wallets} />));
  });
  router.get('/qr/:text', async (request, response) => {
    response
      .type('svg')
      .send(await renderQrCode(request.params.text, {type: 'svg'}));
  });
  return router;
}
