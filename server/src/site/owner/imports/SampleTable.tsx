import {
  type Brand,
  formatBalance,
  formatBirthday,
  formatCount,
  formatDay,
  formatMobile,
  formatMoney,
  type SampleCustomer,
} from '@stampwell/domain';

/** The text under each heading, or null where the customer has nothing to show. */
const COLUMNS: Record<
  string,
  (customer: SampleCustomer, brand: Brand) => string | null
> = {
  Name: ({name}) => name,
  Mobile: ({mobile}) => formatMobile(mobile),
  Balance: ({balance}, brand) => formatBalance(balance, brand.programType),
  Gifts: ({gifts}) => (gifts.length > 0 ? formatCount(gifts.length) : null),
  Spend: ({totalSpend}, brand) =>
    Number(totalSpend) > 0 ? formatMoney(totalSpend, brand) : null,
  Visits: ({visits}) => (visits > 0 ? formatCount(visits) : null),
  'Old card': ({legacyCodes}) => legacyCodes.join(', ') || null,
  Email: ({email}) => email,
  Birthday: ({birthday}) => birthday && formatBirthday(birthday),
  Joined: ({createdAt}) => formatDay(createdAt),
  'Last visit': ({lastVisitAt}) => lastVisitAt && formatDay(lastVisitAt),
  Updates: ({acceptsUpdates}) => (acceptsUpdates ? 'On' : 'Off'),
};

interface SampleTableProps {
  sample: SampleCustomer[];
  brand: Brand;
}

export function SampleTable({sample, brand}: SampleTableProps) {
  const columns = Object.entries(COLUMNS).filter(([, formatCell]) =>
    sample.some(customer => formatCell(customer, brand)),
  );
  return (
    <div
      className="table-scroll"
      role="region"
      aria-label="Sample"
      tabIndex={0}>
      <table className="sample-table">
        <thead>
          <tr>
            {columns.map(([heading]) => (
              <th key={heading} scope="col">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {sample.map(customer => (
            <tr key={customer.mobile}>
              {columns.map(([heading, formatCell]) => (
                <td key={heading}>
                  <bdi>{formatCell(customer, brand)}</bdi>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
