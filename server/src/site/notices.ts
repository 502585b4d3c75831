import type {Request} from 'express';

/** A URL names a notice by its key, so that no link can put its own words on a page. */
const NOTICES = {
  brand_created: 'Your loyalty card is ready. Three steps remain.',
  setup_saved: 'Your set-up is saved.',
  manager_added: 'The manager has been added, and told by email.',
  manager_removed:
    'The manager has been removed, and has no access from now on.',
  event_created: 'The event is open for registration. Share its link.',
  event_saved: 'The event is saved.',
  event_cancelled: 'The event is cancelled.',
  guest_added: 'The guest has been added.',
  ticket_cancelled: 'The ticket is cancelled.',
  preview_updated: 'The preview is updated.',
  import_discarded: 'The uploaded rows have been deleted.',
  updates_on: 'Updates are turned on.',
  updates_off: 'Updates are turned off.',
  customer_left: 'You have left, and your details have been erased.',
};

export function addNotice(path: string, key: keyof typeof NOTICES): string {
  return `${path}?notice=${key}`;
}

export function readNotice(request: Request): string | undefined {
  return Object.entries(NOTICES).find(
    ([key]) => key === request.query.notice,
  )?.[1];
}
