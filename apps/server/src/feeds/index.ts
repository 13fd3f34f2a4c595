import type { Subject } from '../http/subject';
import { changeFeed } from './changes';
import { keyRoutes } from './keys/routes';

export const feeds: Subject = async (app, context) => {
  for (const addRoutes of [keyRoutes, changeFeed]) await addRoutes(app, context);
};
