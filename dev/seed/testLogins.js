export const TEST_PASSWORD = 'situps-123';

export const TEST_LOGINS = [
  {
    id: 'alex',
    email: 'alex@example.com',
    displayName: 'Alex',
    country: 'US',
    level: 'intermediate',
  },
  {
    id: 'maya',
    email: 'maya@example.com',
    displayName: 'Maya',
    country: 'BR',
    level: 'advanced',
    socialLinks: [{ platform: 'instagram', handle: 'upcurl.example' }],
  },
];
