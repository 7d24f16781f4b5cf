import { CreateGroupScreen } from '../../screens/community/CreateGroupScreen';
import { GroupScreen } from '../../screens/community/GroupScreen';
import { JoinGroupScreen } from '../../screens/community/JoinGroupScreen';
import { NotificationsScreen } from '../../screens/community/NotificationsScreen';
import { SignInScreen } from '../../screens/community/SignInScreen';

export const communityRoutes = [
  { name: 'SignIn', path: 'sign-in', component: SignInScreen },
  { name: 'CreateGroup', path: 'new-group', component: CreateGroupScreen },
  { name: 'JoinGroup', path: 'join/:code?', component: JoinGroupScreen },
  { name: 'Group', path: 'groups/:groupId', component: GroupScreen },
  { name: 'Notifications', path: 'notifications', component: NotificationsScreen },
];
