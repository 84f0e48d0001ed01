export * from './dashboard-layout';
