import {exportEndpoints} from '@stampwell/domain';
import {defineRoute} from '../../http/route';
import {sendCsv} from './csv';
import {buildCustomerExport} from './customers';
import {buildGuestExport} from './guests';
import {buildTransactionExport} from './transactions';

export const exportRoutes = [
  defineRoute(exportEndpoints.exportCustomers, (context, {actor, response}) =>
    sendCsv(response, buildCustomerExport(context, actor.brand)),
  ),
  defineRoute(
    exportEndpoints.exportTransactions,
    (context, {actor, query, response}) =>
      sendCsv(response, buildTransactionExport(context, actor.brand, query)),
  ),
  defineRoute(
    exportEndpoints.exportGuests,
    async (context, {actor, params, response}) =>
      sendCsv(
        response,
        await buildGuestExport(context, actor.brand, params.id),
      ),
  ),
];
