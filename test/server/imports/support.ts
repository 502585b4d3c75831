import {parse} from 'csv-parse/sync';
import {range} from 'es-toolkit';
import {waitUntil} from '../../support/waitUntil';

/** `file` is a buffer, or the lines of a UTF-8 file. */
export function uploadFile(client, file) {
  const bytes = Array.isArray(file) ? Buffer.from(file.join('\n')) : file;
  return client.post('/imports').type('application/octet-stream').send(bytes);
}

export async function previewFile({owner}, file) {
  const {status, body} = await uploadFile(owner, file);
  expect({status, message: body.message}).toEqual({status: 201});
  return body;
}

export async function revisePreview({owner}, {id}, changes) {
  return (await owner.patch(`/imports/${id}`, changes).expect(200)).body;
}

export function waitForResult({owner}, {id}) {
  return waitUntil(async () => {
    const result = await owner.read(`/imports/${id}`);
    return result.state !== 'running' && result;
  });
}

export async function commitPreview(shop, preview) {
  await shop.owner.post(`/imports/${preview.id}/commit`).expect(200);
  return waitForResult(shop, preview);
}

export async function importFile(shop, file) {
  return commitPreview(shop, await previewFile(shop, file));
}

/** The lines of a file with one customer for each of `cells`, which go under `heading`. */
export function buildColumnFile(heading, cells) {
  return [
    `Name,Mobile,${heading}`,
    ...cells.map(
      (cell, index) => `Rosa Vidal,${611_000_000 + index},"${cell}"`,
    ),
  ];
}

/** The lines of a file in which every customer has 7 points. */
export function buildLargeFile(rowCount) {
  return buildColumnFile('Points', range(rowCount).fill(7));
}

export async function findCustomer(shop, query) {
  const {items} = await shop.owner.read(
    `/customers?q=${encodeURIComponent(query)}`,
  );
  expect(items).toHaveLength(1);
  return shop.getCustomer(items[0]);
}

export async function downloadText({owner}, path) {
  return (await owner.get(path).expect(200)).text;
}

export async function downloadRecords(shop, path) {
  return parse(await downloadText(shop, path), {bom: true, columns: true});
}
