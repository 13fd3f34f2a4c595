export interface AlertsTables {}
