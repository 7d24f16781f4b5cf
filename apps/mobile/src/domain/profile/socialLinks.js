import { SOCIAL_PLATFORMS, socialHandleSchema } from '@upcurl/functions/shared/profile';
import { z } from 'zod';

export const SOCIAL_PLATFORM_NAMES = {
  instagram: 'Instagram',
  tiktok: 'TikTok',
  youtube: 'YouTube',
  x: 'X',
  strava: 'Strava',
};

const PROFILE_URL_PREFIXES = {
  instagram: 'https://www.instagram.com/',
  tiktok: 'https://www.tiktok.com/@',
  youtube: 'https://www.youtube.com/@',
  x: 'https://x.com/',
  strava: 'https://www.strava.com/athletes/',
};

// Each captures the handle. The lookaheads exclude paths of posts and site pages.
const PROFILE_URL_PATTERNS = {
  instagram: /^instagram\.com\/(?!(?:p|reels?|stories|explore|accounts|share)\/)([^/?#]+)/i,
  tiktok: /^tiktok\.com\/@([^/?#]+)/i,
  youtube: /^youtube\.com\/@([^/?#]+)/i,
  x: /^(?:x|twitter)\.com\/(?!(?:i|home|intent|search|explore)(?:[/?#]|$))([^/?#]+)/i,
  strava: /^strava\.com\/(?:athletes|pros)\/([^/?#]+)/i,
};

const URL_PREFIX_PATTERN = /^(?:https?:\/\/)?(?:(?:www|m|mobile)\.)?/i;
// Format characters, such as the direction marks that a copied handle often carries.
const FORMAT_CHARACTER_PATTERN = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;

export function getSocialProfileUrl({ platform, handle }) {
  return PROFILE_URL_PREFIXES[platform] + encodeURIComponent(handle);
}

/** Returns undefined when `text` is a URL but not that of a profile on `platform`. */
function extractHandle(platform, text) {
  const visibleText = text.normalize('NFKC').replace(FORMAT_CHARACTER_PATTERN, '').trim();
  const handle = visibleText.includes('/')
    ? visibleText.replace(URL_PREFIX_PATTERN, '').match(PROFILE_URL_PATTERNS[platform])?.[1]
    : visibleText;
  return handle?.replace(/^@\s*/, '');
}

function createHandleFieldSchema(platform) {
  const linkMessage = `That link doesn’t show your ${SOCIAL_PLATFORM_NAMES[platform]} handle. Type the handle instead.`;
  return z
    .string()
    .transform((text) => extractHandle(platform, text))
    .pipe(z.string(linkMessage))
    .transform((handle) => handle || null)
    .pipe(socialHandleSchema.nullable());
}

const mapPlatforms = (getValue) =>
  Object.fromEntries(SOCIAL_PLATFORMS.map((platform) => [platform, getValue(platform)]));

/** Parses one text for each platform (a handle, a profile URL or nothing) into social links. */
export const socialLinksFormSchema = z
  .object(mapPlatforms(createHandleFieldSchema))
  .transform((handles) =>
    SOCIAL_PLATFORMS.filter((platform) => handles[platform] !== null).map((platform) => ({
      platform,
      handle: handles[platform],
    })),
  );

export function toSocialLinksFormValues(socialLinks) {
  return mapPlatforms(
    (platform) => socialLinks.find((link) => link.platform === platform)?.handle ?? '',
  );
}
