import type { Subject } from '../http/subject';

export const assessments: Subject = () => undefined;
