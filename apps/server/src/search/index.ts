import type { Subject } from '../http/subject';

export const search: Subject = () => undefined;
