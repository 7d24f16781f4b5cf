import { mediaItemSchema } from '@upcurl/mobile/src/domain/journal/mediaItem';
import { recordStore } from '@upcurl/mobile/src/services/storage/recordStore';
import { z } from 'zod';

import { MEDIA_PAGE_PREFIX, MEDIA_PAGE_SIZE } from './mediaKeys';

const pageSchema = z.compile(mediaItemSchema.array());

/** The MediaItem records, in pages of bounded size. Calls must not overlap. */
export class MediaIndex {
  #itemsByPageKey = null;

  async listItems() {
    return [...(await this.#loadPages()).values()].flat();
  }

  async findItem(id) {
    return (await this.listItems()).find((item) => item.id === id);
  }

  async addItem(item) {
    const openPage = await this.#findPage((items) => items.length < MEDIA_PAGE_SIZE);
    const [pageKey, items] = openPage ?? [MEDIA_PAGE_PREFIX + item.id, []];
    await this.#writePage(pageKey, [...items, item]);
  }

  async removeItem(id) {
    const [pageKey, items] = await this.#findPage((page) => page.some((item) => item.id === id));
    const remainingItems = items.filter((item) => item.id !== id);
    await this.#writePage(pageKey, remainingItems);
  }

  async #findPage(isMatch) {
    return [...(await this.#loadPages())].find(([, items]) => isMatch(items));
  }

  async #loadPages() {
    if (!this.#itemsByPageKey) {
      const pageKeys = await recordStore.listKeys(MEDIA_PAGE_PREFIX);
      const readPage = async (pageKey) => [pageKey, await recordStore.read(pageKey, pageSchema)];
      this.#itemsByPageKey = new Map(await Promise.all(pageKeys.map(readPage)));
    }
    return this.#itemsByPageKey;
  }

  async #writePage(pageKey, items) {
    await recordStore.write(pageKey, pageSchema, items);
    this.#itemsByPageKey.set(pageKey, items);
  }
}
