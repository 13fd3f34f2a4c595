import type { Subject } from '../http/subject';

export const directory: Subject = () => undefined;
