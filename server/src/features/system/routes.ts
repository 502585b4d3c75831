import {systemEndpoints} from '@stampwell/domain';
import {memoize} from 'es-toolkit';
import sql from 'sql-template-tag';
import {defineRoute} from '../../http/route';
import {settleAction} from '../actions/actionKeys';
import {buildOpenApiDocument} from './openApi';

const HEALTH_TIMEOUT_MS = 3000;

const getOpenApiDocument = memoize(buildOpenApiDocument);

export const systemRoutes = [
  defineRoute(systemEndpoints.checkHealth, async ({db}) => {
    await db.query(sql`SELECT 1`, {timeoutMs: HEALTH_TIMEOUT_MS});
    return {status: 'ok' as const};
  }),
  defineRoute(systemEndpoints.getOpenApiDocument, async ({settings}) =>
    getOpenApiDocument(settings.publicUrl),
  ),
  defineRoute(systemEndpoints.settleAction, (context, {actor, params}) =>
    settleAction(context, actor.brand.id, params.key),
  ),
];
