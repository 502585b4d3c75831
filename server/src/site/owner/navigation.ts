import {
  mdiAccountMultipleOutline,
  mdiCalendarStarOutline,
  mdiHomeOutline,
  mdiQrcode,
  mdiTrayArrowDown,
  mdiTrayArrowUp,
  mdiTuneVariant,
} from '@mdi/js';
import type {Role} from '@stampwell/domain';

interface NavigationEntry {
  /** The path segment after the brand's id. */
  section: string;
  label: string;
  icon: string;
  access: Role;
}

export const NAVIGATION = [
  {section: '', label: 'Overview', icon: mdiHomeOutline, access: 'manager'},
  {section: 'setup', label: 'Set-up', icon: mdiTuneVariant, access: 'owner'},
  {section: 'poster', label: 'Poster', icon: mdiQrcode, access: 'manager'},
  {
    section: 'events',
    label: 'Events',
    icon: mdiCalendarStarOutline,
    access: 'manager',
  },
  {
    section: 'managers',
    label: 'Managers',
    icon: mdiAccountMultipleOutline,
    access: 'owner',
  },
  {section: 'import', label: 'Import', icon: mdiTrayArrowUp, access: 'manager'},
  {
    section: 'export',
    label: 'Export',
    icon: mdiTrayArrowDown,
    access: 'manager',
  },
] as const satisfies NavigationEntry[];

export type Section = (typeof NAVIGATION)[number]['section'];
