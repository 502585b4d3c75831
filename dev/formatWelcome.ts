import {toString as renderQrCode} from 'qrcode';
import type {DemoDescription} from './demo/describeDemo';
import type {DevNetwork} from './network';

function formatRow(label: string, value: string): string {
  return `  ${label.padEnd(20)}${value}`;
}

function formatBrand({brand, signIns, customers}: DemoDescription): string {
  return [
    `${brand.name} (${brand.programType}), brand code ${brand.code}`,
    ...signIns.map(({role, credentials}) => formatRow(role, credentials)),
    ...customers.map(({name, cardNumber}) =>
      formatRow(`Card: ${name}`, cardNumber),
    ),
  ].join('\n');
}

/** The addresses and demo logins that the dev runner prints. */
export async function formatWelcome(
  {serverPort, browserAppUrl, expoGoUrl}: DevNetwork,
  demos: DemoDescription[],
): Promise<string> {
  const websiteUrl = `http://localhost:${serverPort}`;
  const addresses = [
    'Stampwell is running. Ctrl-C stops it.',
    formatRow(
      'App in a browser',
      `${browserAppUrl} (the first load takes a minute)`,
    ),
    formatRow('App in Expo Go', expoGoUrl ?? 'needs a network address'),
    formatRow('Website and API', websiteUrl),
    formatRow(
      'Dev page',
      `${websiteUrl}/dev (sign-in codes, cards and tickets)`,
    ),
  ].join('\n');
  const qrCode =
    expoGoUrl && process.stdout.isTTY
      ? await renderQrCode(expoGoUrl, {type: 'terminal', small: true})
      : '';
  return [qrCode, ...demos.map(formatBrand), addresses, ''].join('\n\n');
}
