// A full page is about 60 kB, far below the 2 MB that Android can read back as one value.
export const MEDIA_PAGE_SIZE = 250;
export const MEDIA_PAGE_PREFIX = 'mediaPage:';

export const getBlobKey = (fileName) => `upcurl-media:${fileName}`;
