import { join } from 'node:path';
import type { Config } from '../config';
import { blaming } from '../startup-error';
import { openDiskStore } from './disk-store';
import { openS3Store } from './s3-store';
import type { PhotoStore } from './store';

export function openPhotoStore({ s3Url, dataDir }: Pick<Config, 's3Url' | 'dataDir'>): Promise<PhotoStore> {
  return s3Url
    ? blaming('S3_URL', () => openS3Store(s3Url))
    : blaming('DATA_DIR', () => openDiskStore(join(dataDir, 'photos')));
}
