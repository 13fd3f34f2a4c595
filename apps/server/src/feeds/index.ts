import type { App, Subject } from '../http/subject';
import { changeFeed } from './changes';
import { exportRoutes } from './exports/routes';
import { keyRoutes } from './keys/routes';
import { ogcRoutes } from './ogc/routes';

export const feeds: Subject = async (app, context) => {
  for (const addRoutes of [keyRoutes, changeFeed, exportRoutes, ogcRoutes])
    await app.register(async (scope: App) => addRoutes(scope, context));
};
