import {type Brand, type Customer, formatBirthday} from '@stampwell/domain';
import {describeNumbers} from '../customers/describeCustomer';
import {describeNewBalance} from './describeCorrection';

/** The duplicate's details that are lost. One that `customer` lacks is copied instead. */
function listLostDetails(customer: Customer, duplicate: Customer): string[] {
  return (['name', 'email', 'birthday'] as const).flatMap(field => {
    const value = duplicate[field];
    if (!value || !customer[field] || customer[field] === value) return [];
    return `The ${field} ${field === 'birthday' ? formatBirthday(value) : value}`;
  });
}

/** What merging `duplicate` into `customer` keeps and loses. */
export function describeMerge(
  customer: Customer,
  duplicate: Customer,
  brand: Brand,
) {
  const {value, detail = ''} = describeNewBalance(
    customer.balance + duplicate.balance,
    brand,
  );
  return {
    kept: [
      describeNumbers(customer),
      `Both balances, which make ${value} ${detail}`.trim(),
      'Both histories and all gifts',
    ],
    lost: [describeNumbers(duplicate), ...listLostDetails(customer, duplicate)],
  };
}
