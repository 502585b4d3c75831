import {Refusal} from '@stampwell/domain';
import type {Request, Response} from 'express';
import type {ReactElement} from 'react';
import type {Context} from '../../context';
import {translateError} from '../../http/errors';
import {computeHmac} from '../../secrets';
import {sendPage} from '../sendPage';
import {
  FORM_TOKEN_FIELD,
  type FormState,
  type FormValues,
  readFormValues,
} from './formState';
import {parseUpload, type UploadOptions} from './uploads';

export interface Submission {
  values: FormValues;
  file: Express.Multer.File | undefined;
  /** Unguessable, and equal only for posts of one rendered form with the same values. */
  key: string;
}

interface FormHandler {
  upload?: UploadOptions;
  /** Carries the submission out, and returns the path to redirect to. */
  submit(submission: Submission): Promise<string>;
  /** Renders the form's page again after `submit` has thrown. */
  renderPage(form: FormState): ReactElement | Promise<ReactElement>;
}

function readSubmission({settings}: Context, request: Request): Submission {
  const values = readFormValues(request);
  if (!values[FORM_TOKEN_FIELD]) {
    throw new Refusal(
      'forbidden',
      'The form arrived incomplete. Please send it again.',
    );
  }
  const key = computeHmac(
    settings.secret,
    'form-submission',
    request.originalUrl,
    JSON.stringify(values),
  );
  return {values, file: request.file, key: key.toString('base64url')};
}

/** Answers a post with a redirect, or with the form, its typed values and its errors. */
export async function handleForm(
  context: Context,
  request: Request,
  response: Response,
  {upload, submit, renderPage}: FormHandler,
): Promise<void> {
  try {
    if (upload) await parseUpload(request, response, upload);
    response.redirect(303, await submit(readSubmission(context, request)));
  } catch (error) {
    const {status, message, details} = translateError(
      error,
      request,
      context.logger,
    );
    const form = {
      values: readFormValues(request),
      errors: details.fields,
      message,
    };
    sendPage(response, await renderPage(form), status);
  }
}
