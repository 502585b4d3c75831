import type {BrandEvent, TicketState} from '@stampwell/domain';
import type {PillProps} from '../../components/Pill';

export const EVENT_STATE_PILLS: Record<BrandEvent['state'], PillProps> = {
  upcoming: {tone: 'info', label: 'Upcoming'},
  today: {tone: 'success', label: 'Today'},
  over: {tone: 'warning', label: 'Over'},
  cancelled: {tone: 'danger', label: 'Cancelled'},
};

export const TICKET_STATE_PILLS: Record<TicketState, PillProps> = {
  registered: {tone: 'info', label: 'Registered'},
  arrived: {tone: 'success', label: 'Arrived'},
  cancelled: {tone: 'danger', label: 'Cancelled'},
};
