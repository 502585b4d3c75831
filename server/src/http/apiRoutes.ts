import {authRoutes} from '../features/auth/routes';
import {correctionRoutes} from '../features/corrections/routes';
import {counterRoutes} from '../features/counter/routes';
import {customerRoutes} from '../features/customers/routes';
import {eventRoutes} from '../features/events/routes';
import {exportRoutes} from '../features/exports/routes';
import {importRoutes} from '../features/imports/routes';
import {reportRoutes} from '../features/reports/routes';
import {requestRoutes} from '../features/requests/routes';
import {staffRoutes} from '../features/staff/routes';
import {systemRoutes} from '../features/system/routes';
import {updateRoutes} from '../features/updates/routes';
import type {Route} from './route';

/** Express tries routes in order, so the busiest come first. */
export const apiRoutes: Route[] = [
  ...counterRoutes,
  ...systemRoutes,
  ...customerRoutes,
  ...authRoutes,
  ...correctionRoutes,
  ...eventRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...reportRoutes,
  ...requestRoutes,
  ...staffRoutes,
  ...updateRoutes,
];
