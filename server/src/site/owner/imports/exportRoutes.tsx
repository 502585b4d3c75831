import {exportRangeSchema, parseInput, Refusal} from '@stampwell/domain';
import {mapValues} from 'es-toolkit';
import {Router} from 'express';
import type {Context} from '../../../context';
import {sendCsv} from '../../../features/exports/csv';
import {buildCustomerExport} from '../../../features/exports/customers';
import {buildGuestExport} from '../../../features/exports/guests';
import {buildTransactionExport} from '../../../features/exports/transactions';
import {readIdParam} from '../../params';
import {sendPage} from '../../sendPage';
import {getActor} from '../access';
import {ExportPage} from './ExportPage';

export function createExportRouter(context: Context): Router {
  const router = Router();

  router.get('/', (_request, response) =>
    sendPage(response, <ExportPage actor={getActor(response)} />),
  );

  router.get('/customers.csv', (_request, response) =>
    sendCsv(response, buildCustomerExport(context, getActor(response).brand)),
  );

  router.get('/transactions.csv', async (request, response) => {
    const actor = getActor(response);
    try {
      const range = parseInput(exportRangeSchema, request.query);
      await sendCsv(
        response,
        buildTransactionExport(context, actor.brand, range),
      );
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const form = {
        values: mapValues(request.query, String),
        errors: error.details.fields,
      };
      sendPage(
        response,
        <ExportPage actor={actor} form={form} />,
        error.status,
      );
    }
  });

  router.get('/:eventId/guests.csv', async (request, response) => {
    const eventId = readIdParam(request, 'eventId');
    await sendCsv(
      response,
      await buildGuestExport(context, getActor(response).brand, eventId),
    );
  });

  return router;
}
