import type { Subject } from '../http/subject';

export const rain: Subject = () => undefined;
