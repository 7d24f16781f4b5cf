export const communityRoutes = [
  {
    name: 'SignIn',
    path: 'sign-in',
    getComponent: () => require('../../screens/community/SignInScreen').SignInScreen,
  },
  {
    name: 'CreateGroup',
    path: 'new-group',
    getComponent: () => require('../../screens/community/CreateGroupScreen').CreateGroupScreen,
  },
  {
    name: 'JoinGroup',
    path: 'join/:code?',
    getComponent: () => require('../../screens/community/JoinGroupScreen').JoinGroupScreen,
  },
  {
    name: 'Group',
    path: 'groups/:groupId',
    getComponent: () => require('../../screens/community/GroupScreen').GroupScreen,
  },
  {
    name: 'Notifications',
    path: 'notifications',
    getComponent: () => require('../../screens/community/NotificationsScreen').NotificationsScreen,
  },
];
