import type { Subject } from '../http/subject';

export const alerts: Subject = () => undefined;
