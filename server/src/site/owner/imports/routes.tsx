import type {FileHandle} from 'node:fs/promises';
import {
  type ImportChanges,
  importChangesSchema,
  MAX_IMPORT_MEGABYTES,
  parseInput,
  Refusal,
} from '@stampwell/domain';
import {type RequestHandler, Router} from 'express';
import type {StorageEngine} from 'multer';
import type {Context} from '../../../context';
import type {Actor} from '../../../features/auth/actor';
import {sendCsv} from '../../../features/exports/csv';
import {getImportDetail, listImports} from '../../../features/imports/detail';
import {buildRejectedRowsFile} from '../../../features/imports/rejectedRows';
import {
  commitImport,
  discardImport,
  previewImport,
  reviseImport,
} from '../../../features/imports/service';
import {
  withUploadFile,
  writeUpload,
} from '../../../features/imports/uploadFile';
import type {FormState, FormValues} from '../../forms/formState';
import {handleForm} from '../../forms/handleForm';
import {addNotice, readNotice} from '../../notices';
import {readIdParam} from '../../params';
import {sendPage} from '../../sendPage';
import {getActor} from '../access';
import {COLUMN_FIELD_PREFIX} from './ColumnPanel';
import {buildImportPath} from './paths';
import {PreviewPage, type PreviewPageProps} from './PreviewPage';
import {ProgressPage} from './ProgressPage';
import {UploadPage} from './UploadPage';

const PROGRESS_REFRESH_SECONDS = 2;

function createFileStorage(file: FileHandle): StorageEngine {
  return {
    _handleFile(_request, {stream}, callback) {
      writeUpload(file, stream).then(() => callback(null, {}), callback);
    },
    // The file has no name, and is gone once it is closed.
    _removeFile: (_request, _upload, callback) => callback(null),
  };
}

function parseChanges(values: FormValues): ImportChanges {
  const fields = Object.entries(values)
    .filter(([name]) => name.startsWith(COLUMN_FIELD_PREFIX))
    .map(([, field]) => field || null);
  return parseInput(importChangesSchema, {
    ...values,
    fields: fields.length > 0 ? fields : undefined,
  });
}

function renderImportPage(props: PreviewPageProps) {
  const {state} = props.detail;
  return state === 'previewed' ? (
    <PreviewPage {...props} />
  ) : (
    <ProgressPage {...props} state={state} />
  );
}

export function createImportRouter(context: Context): Router {
  const router = Router();

  async function renderUploadPage(
    actor: Actor,
    feedback: {notice?: string; form?: FormState},
  ) {
    const imports = await listImports(context, actor.brand);
    return <UploadPage actor={actor} imports={imports} {...feedback} />;
  }

  /** `submit` returns the path to redirect to. */
  function handleImportForm(
    submit: (actor: Actor, id: string, values: FormValues) => Promise<string>,
  ): RequestHandler {
    return (request, response) => {
      const actor = getActor(response);
      const id = readIdParam(request, 'importId');
      return handleForm(context, request, response, {
        submit: ({values}) => submit(actor, id, values),
        renderPage: async form =>
          renderImportPage({
            actor,
            detail: await getImportDetail(context, actor, id),
            form,
          }),
      });
    };
  }

  router.get('/', async (request, response) => {
    const notice = readNotice(request);
    sendPage(response, await renderUploadPage(getActor(response), {notice}));
  });

  router.post('/', (request, response) => {
    const actor = getActor(response);
    return withUploadFile(file =>
      handleForm(context, request, response, {
        upload: {
          fieldName: 'file',
          maxMegabytes: MAX_IMPORT_MEGABYTES,
          storage: createFileStorage(file),
        },
        async submit(submission) {
          if (!submission.file)
            throw Refusal.forField('file', 'Choose a file.');
          return buildImportPath(
            actor,
            await previewImport(context, actor.brand, file),
          );
        },
        renderPage: form => renderUploadPage(actor, {form}),
      }),
    );
  });

  router.get('/:importId', async (request, response) => {
    const actor = getActor(response);
    const detail = await getImportDetail(
      context,
      actor,
      readIdParam(request, 'importId'),
    );
    if (detail.state === 'running')
      response.setHeader('Refresh', PROGRESS_REFRESH_SECONDS);
    sendPage(
      response,
      renderImportPage({actor, detail, notice: readNotice(request)}),
    );
  });

  router.post(
    '/:importId',
    handleImportForm(async (actor, id, values) => {
      await reviseImport(context, actor.brand, id, parseChanges(values));
      return addNotice(buildImportPath(actor, id), 'preview_updated');
    }),
  );

  router.post(
    '/:importId/commit',
    handleImportForm(async (actor, id) => {
      await commitImport(context, actor, id);
      return buildImportPath(actor, id);
    }),
  );

  router.post(
    '/:importId/discard',
    handleImportForm(async (actor, id) => {
      await discardImport(context, actor.brand, id);
      return addNotice(buildImportPath(actor), 'import_discarded');
    }),
  );

  router.get('/:importId/rejected.csv', async (request, response) => {
    const id = readIdParam(request, 'importId');
    await sendCsv(
      response,
      await buildRejectedRowsFile(context, getActor(response).brand, id),
    );
  });

  return router;
}
