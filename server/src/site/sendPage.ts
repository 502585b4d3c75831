import type {Response} from 'express';
import type {ReactElement} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';

export function sendPage(
  response: Response,
  page: ReactElement,
  status = 200,
): void {
  response
    .status(status)
    .type('html')
    .send(`<!DOCTYPE html>${renderToStaticMarkup(page)}`);
}
