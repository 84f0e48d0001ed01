export * from './compliance-report';
export * from './compliance-rule';
export * from './dashboard';
export * from './dashboard-layout';
export * from './day-range';
