export * from './charts';
export * from './thread-set';
