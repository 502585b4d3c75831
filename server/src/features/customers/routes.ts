import {customerEndpoints} from '@stampwell/domain';
import {defineRoute} from '../../http/route';
import {deleteCustomer} from './deletion';
import {getCustomerDetail, listHistory} from './detail';
import {createCustomer, updateCustomer} from './profile';
import {listCustomers} from './search';

export const customerRoutes = [
  defineRoute(customerEndpoints.getCustomer, (context, {actor, params}) =>
    getCustomerDetail(context, actor.brand, params.id),
  ),
  defineRoute(customerEndpoints.listCustomers, (context, {actor, query}) =>
    listCustomers(context, actor.brand, query),
  ),
  defineRoute(customerEndpoints.createCustomer, (context, {actor, body}) =>
    createCustomer(context, actor.brand, body),
  ),
  defineRoute(
    customerEndpoints.updateCustomer,
    (context, {actor, params, body}) =>
      updateCustomer(context, actor.brand, params.id, body),
  ),
  defineRoute(customerEndpoints.deleteCustomer, (context, {actor, params}) =>
    deleteCustomer(context, actor.brand, params.id),
  ),
  defineRoute(
    customerEndpoints.listHistory,
    (context, {actor, params, query}) =>
      listHistory(context, actor.brand, params.id, query.cursor),
  ),
];
