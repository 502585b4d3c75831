import {ManagerTabs} from './ManagerTabs';
import {Stack} from './stack';

/** The routes of owners and managers. */
export const managerRoutes = (
  <Stack.Group>
    <Stack.Screen name="Tabs" component={ManagerTabs} />
  </Stack.Group>
);
