export const settingsRoutes = [
  {
    name: 'Settings',
    path: 'settings',
    getComponent: () => require('../../screens/settings/SettingsScreen').SettingsScreen,
  },
  {
    name: 'EditProfile',
    path: 'settings/profile',
    getComponent: () => require('../../screens/settings/EditProfileScreen').EditProfileScreen,
  },
  {
    name: 'Privacy',
    path: 'privacy',
    getComponent: () => require('../../screens/settings/LegalScreens').PrivacyScreen,
  },
  {
    name: 'Terms',
    path: 'terms',
    getComponent: () => require('../../screens/settings/LegalScreens').TermsScreen,
  },
  {
    name: 'Licenses',
    path: 'licenses',
    getComponent: () => require('../../screens/settings/LicensesScreen').LicensesScreen,
  },
];
