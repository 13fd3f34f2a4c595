import type { Subject } from '../http/subject';

export const weather: Subject = () => undefined;
