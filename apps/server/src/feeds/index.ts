import type { Subject } from '../http/subject';

export const feeds: Subject = () => undefined;
