import type {Brand, CustomerDetail} from '@stampwell/domain';
import {compact, sortBy} from 'es-toolkit';
import type {Context} from '../../server/src/context';
import {listMemberships} from '../../server/src/features/brands/memberQueries';
import {getBrand} from '../../server/src/features/brands/queries';
import {getCustomerDetail} from '../../server/src/features/customers/detail';
import {findCustomerIdByMobile} from '../../server/src/features/customers/queries';
import {listEvents} from '../../server/src/features/events/events';
import {findTicketPage} from '../../server/src/features/events/ticketQueries';
import {buildTokenUrl} from '../../server/src/urls';
import {DEMO_BRANDS, OWNER_EMAIL} from './brands';
import type {DemoBrand} from './types';

const FEATURED_TICKET_COUNT = 3;

interface DemoSignIn {
  role: string;
  credentials: string;
}

/** A demo brand as the database holds it now. */
export interface DemoDescription {
  brand: Brand;
  signIns: DemoSignIn[];
  customers: CustomerDetail[];
  nextEvent?: {
    title: string;
    registrationUrl: string;
    tickets: {guestName: string; code: string; url: string}[];
  };
}

function listSignIns(
  {code}: Brand,
  {managerEmail, logins}: DemoBrand,
): DemoSignIn[] {
  return [
    ...logins.map(({name, pin, leftDaysAgo}) => ({
      role: `Staff: ${name}`,
      credentials: `${code}, PIN ${pin}${leftDaysAgo ? ' (switched off)' : ''}`,
    })),
    {role: 'Owner', credentials: OWNER_EMAIL},
    ...(managerEmail ? [{role: 'Manager', credentials: managerEmail}] : []),
  ];
}

async function findCustomer(context: Context, brand: Brand, mobile: string) {
  const id = await findCustomerIdByMobile(context.db, brand.id, mobile);
  return id ? getCustomerDetail(context, brand, id) : undefined;
}

async function findNextEvent(context: Context, brand: Brand) {
  const [event] = (await listEvents(context, brand, {period: 'upcoming'}))
    .items;
  if (!event) return undefined;
  const tickets = await findTicketPage(context.db, event.id, {
    state: 'registered',
  });
  return {
    ...event,
    tickets: tickets.items.slice(0, FEATURED_TICKET_COUNT).map(ticket => ({
      ...ticket,
      url: buildTokenUrl(context.settings, 'ticket', ticket.token),
    })),
  };
}

export async function describeDemo(
  context: Context,
): Promise<DemoDescription[]> {
  // Names and codes can be edited, but ids sort in the order of creation.
  const memberships = sortBy(await listMemberships(context.db, OWNER_EMAIL), [
    'brandId',
  ]);
  const descriptions: DemoDescription[] = [];
  for (const [index, {brandId}] of memberships.entries()) {
    const demoBrand = DEMO_BRANDS[index];
    if (!demoBrand) break;

    const brand = await getBrand(context, brandId);
    const customers = await Promise.all(
      demoBrand.featuredCustomers.map(({mobile}) =>
        findCustomer(context, brand, mobile),
      ),
    );
    descriptions.push({
      brand,
      signIns: listSignIns(brand, demoBrand),
      customers: compact(customers),
      nextEvent: await findNextEvent(context, brand),
    });
  }
  return descriptions;
}
