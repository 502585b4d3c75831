import * as z from 'zod';
import type {EndpointGroup} from './endpoint';
import {
  definePage,
  idParamsSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  searchSchema,
} from './fields';

const eventSchema = z.object({
  id: idSchema,
  brandId: idSchema,
  title: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema.nullable(),
  place: z.string().nullable(),
  capacity: z.int().nullable(),
  state: z
    .enum(['upcoming', 'today', 'over', 'cancelled'])
    .describe('An event is over at 06:00 after its last day'),
  registeredCount: z
    .int()
    .describe('Tickets that are not cancelled, arrivals included'),
  arrivedCount: z.int(),
  registrationUrl: z.url(),
});
export type BrandEvent = z.infer<typeof eventSchema>;

const ticketStateSchema = z.enum(['registered', 'arrived', 'cancelled']);
export type TicketState = z.infer<typeof ticketStateSchema>;

const ticketSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  customerId: idSchema.nullable(),
  guestName: z.string(),
  code: z.string(),
  state: ticketStateSchema,
  arrivedAt: instantSchema.nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

const checkInResultSchema = z.object({
  result: z.enum(['checked_in', 'already_arrived', 'not_valid']),
  arrivedAt: instantSchema.optional(),
  reason: z
    .string()
    .optional()
    .describe('Why this brand’s ticket is not valid'),
  ticket: ticketSchema
    .optional()
    .describe('Absent unless the ticket is this brand’s'),
  event: eventSchema.optional(),
});
export type CheckInResult = z.infer<typeof checkInResultSchema>;

const eventQuerySchema = pageQuerySchema.extend({
  period: z
    .enum(['upcoming', 'past'])
    .optional()
    .describe('Upcoming events come soonest first; otherwise latest first'),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

const ticketQuerySchema = pageQuerySchema.extend({
  state: ticketStateSchema.optional(),
  q: searchSchema,
});
export type TicketQuery = z.infer<typeof ticketQuerySchema>;

export const eventEndpoints = {
  listEvents: {
    summary: 'List events.',
    method: 'get',
    path: '/events',
    access: 'manager',
    query: eventQuerySchema,
    response: definePage(eventSchema),
  },
  listTodaysEvents: {
    summary: 'List the events that are on today, as one page.',
    method: 'get',
    path: '/counter/events',
    access: 'staff',
    response: definePage(eventSchema),
  },
  listTickets: {
    summary: 'List an event’s guests by name.',
    method: 'get',
    path: '/events/:id/tickets',
    access: 'manager',
    params: idParamsSchema,
    query: ticketQuerySchema,
    response: definePage(ticketSchema).extend({event: eventSchema}),
  },
  checkInTicket: {
    summary: 'Check a guest in by ticket code.',
    method: 'post',
    path: '/tickets/scan',
    access: 'staff',
    idempotent: true,
    body: z.object({
      code: z
        .string('Enter the ticket code.')
        .trim()
        .min(1, 'Enter the ticket code.'),
    }),
    response: checkInResultSchema,
  },
  undoCheckIn: {
    summary: 'Return an arrived guest to registered.',
    method: 'post',
    path: '/tickets/:id/undo-check-in',
    access: 'staff',
    idempotent: true,
    params: idParamsSchema,
    response: z.object({ticket: ticketSchema, event: eventSchema}),
  },
} satisfies EndpointGroup;
