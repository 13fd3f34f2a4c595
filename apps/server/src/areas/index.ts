import type { Subject } from '../http/subject';

export const areas: Subject = () => undefined;
