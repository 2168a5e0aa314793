export * from './charts';
export * from './rank-spools';
export * from './read-palette';
export * from './thread-set';
export * from './true-colour';
