export * from '../areas';
export * from '../weather';
export * from './events';
export * from './filters';
export * from './results';
export * from './summary';
