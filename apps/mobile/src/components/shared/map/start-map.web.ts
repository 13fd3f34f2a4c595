import { BrowserMap } from './web/browser-map';
import type * as Phone from './start-map';

export const startMap: typeof Phone.startMap = () => Promise.resolve(BrowserMap);
