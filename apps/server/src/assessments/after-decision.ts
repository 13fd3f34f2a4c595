export { assess as afterDecision } from './assess';
