import { SOCIAL_PLATFORMS } from '@upcurl/functions/shared/profile';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { getSocialProfileUrl, socialLinksFormSchema, toSocialLinksFormValues } from './socialLinks';

const parseField = (platform, text) =>
  socialLinksFormSchema.safeParse({ ...toSocialLinksFormValues([]), [platform]: text });

test.each([
  ['instagram', 'core_fan'],
  ['instagram', '  @core_fan \n'],
  ['instagram', '@ core_fan'],
  ['instagram', '\uFF20core_fan'],
  ['instagram', '\u202A@core_fan\u202C'],
  ['instagram', 'Instagram.com/core_fan'],
  ['instagram', 'https://www.instagram.com/core_fan/?igsh=MW5x&utm_source=qr'],
  ['tiktok', 'https://www.tiktok.com/@core_fan?_t=8k&_r=1'],
  ['youtube', 'https://youtube.com/@core_fan?si=Ab3'],
  ['youtube', 'https://m.youtube.com/@core_fan/videos'],
  ['x', 'https://x.com/core_fan?s=21'],
  ['x', 'http://mobile.twitter.com/@core_fan#top'],
  ['strava', 'www.strava.com/athletes/core_fan/'],
])('the %s field reads %j as the clean handle', (platform, text) => {
  expect(parseField(platform, text).data).toEqual([{ platform, handle: 'core_fan' }]);
});

test.each([
  ['instagram', 'https://www.instagram.com/p/C1a2b3/'],
  ['instagram', 'https://www.instagram.com/'],
  ['instagram', 'https://x.com/core_fan'],
  ['tiktok', 'https://vm.tiktok.com/ZM123/'],
  ['youtube', 'https://www.youtube.com/channel/UC123'],
  ['x', 'https://x.com/home'],
  ['x', 'https://x.com/i/user/123'],
  ['strava', 'https://strava.app.link/abc123'],
])('the %s field refuses %j, which holds no handle', (platform, text) => {
  expect(parseField(platform, text).error.issues).toMatchObject([
    { path: [platform], message: expect.stringContaining('Type the handle instead') },
  ]);
});

test.each([
  ['core fan', /only letters/],
  ['a'.repeat(31), /at most 30/],
])('the handle %j is refused with its cause', (text, expected) => {
  expect(parseField('x', text).error.issues[0].message).toMatch(expected);
});

test('a blank field gives no link', () => {
  expect(parseField('x', '  ').data).toEqual([]);
});

test('the profile URL of a link parses back to that link', () => {
  const linkArbitrary = fc.record({
    platform: fc.constantFrom(...SOCIAL_PLATFORMS),
    handle: fc.stringMatching(/^\w[\w.-]{3,29}$/),
  });
  fc.assert(
    fc.property(linkArbitrary, (link) => {
      expect(parseField(link.platform, getSocialProfileUrl(link)).data).toEqual([link]);
    }),
  );
});
