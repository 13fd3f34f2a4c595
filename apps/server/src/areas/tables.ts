export interface AreasTables {}
