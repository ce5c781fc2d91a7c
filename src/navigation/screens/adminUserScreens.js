import { UserFormScreen } from '../../screens/admin/users/UserFormScreen';
import { UserScreen } from '../../screens/admin/users/UserScreen';
import { UsersScreen } from '../../screens/admin/users/UsersScreen';
import { Stack } from '../navigators';

export const adminUserScreens = (
  <Stack.Group>
    <Stack.Screen name="Users" component={UsersScreen} />
    <Stack.Screen name="User" component={UserScreen} />
    <Stack.Screen name="UserForm" component={UserFormScreen} />
  </Stack.Group>
);
