import {GuestListScreen} from '../features/events/screens/GuestListScreen';
import {ReportsScreen} from '../features/reports/screens/ReportsScreen';
import {ComposeUpdateScreen} from '../features/updates/screens/ComposeUpdateScreen';
import {customerRoutes} from './customerRoutes';
import {ManagerTabs} from './ManagerTabs';
import {Stack} from './stack';

/** The routes of owners and managers. */
export const managerRoutes = (
  <Stack.Group>
    <Stack.Screen name="Tabs" component={ManagerTabs} />
    <Stack.Screen name="Reports" component={ReportsScreen} />
    <Stack.Screen name="ComposeUpdate" component={ComposeUpdateScreen} />
    <Stack.Screen name="GuestList" component={GuestListScreen} />
    {customerRoutes}
  </Stack.Group>
);
