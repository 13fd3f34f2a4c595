import { fieldNote, noteSentence } from '@landslide/domain';
import type { FeedSource } from '../row/source';

export const SOURCE_NAME = 'Landslide Field Reporting';

/** For databases that have no columns for the answers. */
export const answersInWords = (row: FeedSource) =>
  fieldNote(row, 'en')
    .map((line) => `${noteSentence(line)}.`)
    .join(' ');
