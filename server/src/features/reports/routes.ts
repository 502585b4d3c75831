import {reportEndpoints} from '@stampwell/domain';
import {defineRoute} from '../../http/route';
import {getReport} from './report';
import {getTodaySummary} from './todaySummary';

export const reportRoutes = [
  defineRoute(reportEndpoints.getTodaySummary, (context, {actor}) =>
    getTodaySummary(context, actor.brand),
  ),
  defineRoute(reportEndpoints.getReport, (context, {actor, query}) =>
    getReport(context, actor.brand, query),
  ),
];
