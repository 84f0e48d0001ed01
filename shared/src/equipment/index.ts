export * from './equipment';
export * from '../facility';
