import {importEndpoints} from '@stampwell/domain';
import type {RequestHandler} from 'express';
import {defineRoute} from '../../http/route';
import {sendCsv} from '../exports/csv';
import {getImportDetail} from './detail';
import {buildRejectedRowsFile} from './rejectedRows';
import {
  commitImport,
  discardImport,
  previewImport,
  reviseImport,
} from './service';
import {assertUploadSize, withUploadFile, writeUpload} from './uploadFile';

/** Leaves the body unread, for the handler to stream. */
const checkDeclaredSize: RequestHandler = (request, _response, next) => {
  assertUploadSize(Number(request.headers['content-length'] ?? 0));
  next();
};

export const importRoutes = [
  defineRoute(
    importEndpoints.previewImport,
    async (context, {actor, request}) => {
      const id = await withUploadFile(async file => {
        await writeUpload(file, request);
        return previewImport(context, actor.brand, file);
      });
      return getImportDetail(context, actor, id);
    },
    checkDeclaredSize,
  ),
  defineRoute(importEndpoints.getImport, (context, {actor, params}) =>
    getImportDetail(context, actor, params.id),
  ),
  defineRoute(
    importEndpoints.reviseImport,
    async (context, {actor, params, body}) => {
      await reviseImport(context, actor.brand, params.id, body);
      return getImportDetail(context, actor, params.id);
    },
  ),
  defineRoute(
    importEndpoints.commitImport,
    async (context, {actor, params}) => {
      await commitImport(context, actor, params.id);
      return getImportDetail(context, actor, params.id);
    },
  ),
  defineRoute(importEndpoints.discardImport, (context, {actor, params}) =>
    discardImport(context, actor.brand, params.id),
  ),
  defineRoute(
    importEndpoints.downloadRejectedRows,
    async (context, {actor, params, response}) =>
      sendCsv(
        response,
        await buildRejectedRowsFile(context, actor.brand, params.id),
      ),
  ),
];
