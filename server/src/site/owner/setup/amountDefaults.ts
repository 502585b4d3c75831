import {formatAmount} from '@stampwell/domain';

const BASE_THRESHOLD = 200;

/** The currencies at index N have very roughly 10^N units to the euro. Unlisted ones count as N = 0. */
const CURRENCIES_BY_MAGNITUDE = [
  '',
  'AED BOB BRL BWP CNY CZK DKK GHS GTQ HKD HNL ILS MAD MDL MOP MVR MXN MYR NAD NOK PEN PLN QAR RON SAR SEK THB TTD TWD ZAR',
  'AFN ALL AMD BDT DOP DZD EGP ETB HUF INR ISK JMD JPY KES KGS LKR MKD MUR MZN NIO NPR PHP PKR RSD RUB TRY UAH UYU XPF',
  'AOA ARS CDF CLP COP CRC IQD KHR KRW KZT MGA MMK MNT MWK NGN RWF TZS UGX XAF XOF',
  'GNF IDR IRR LAK LBP PYG UZS VND',
].map(codes => codes.split(' '));

/** Suggestions that suit the currency: a threshold of 200 yen would hold back every coffee. */
export function getAmountDefaults(currency: string) {
  const magnitude = Math.max(
    0,
    CURRENCIES_BY_MAGNITUDE.findIndex(codes => codes.includes(currency)),
  );
  return {
    pointsPerCurrency: formatAmount(1, magnitude),
    bigBillThreshold: String(BASE_THRESHOLD * 10 ** magnitude),
  };
}
