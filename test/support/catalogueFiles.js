import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, beforeAll } from '@jest/globals';
import { readSuccessBody } from './apiClient.js';

/** Returns the temporary directory of a Jest file: `{ path, writeFile(name, content) }`. */
export function setUpDirectory() {
  const directory = {
    async writeFile(name, content) {
      const filePath = join(directory.path, name);
      await mkdir(dirname(filePath), { recursive: true });
      await writeFile(filePath, content);
      return filePath;
    },
  };
  beforeAll(async () => void (directory.path = await mkdtemp(join(tmpdir(), 'hob-and-hatch-'))));
  afterAll(() => rm(directory.path, { recursive: true }));
  return directory;
}

/** Returns the product as the API presents it, or undefined. */
export async function findProductBySku(shop, sku) {
  const { rows } = await shop.context.pool.query('SELECT id FROM products WHERE sku = $1', [sku]);
  return rows[0] && readSuccessBody(shop.guest.get(`/products/${rows[0].id}`));
}
