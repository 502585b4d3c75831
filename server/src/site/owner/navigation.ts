import {mdiHomeOutline} from '@mdi/js';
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
] as const satisfies NavigationEntry[];

export type Section = (typeof NAVIGATION)[number]['section'];
