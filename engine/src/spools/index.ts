export * from './charts';
export * from './on-cloth';
export * from './rank-spools';
export * from './read-palette';
export * from './thread-set';
export * from './true-colour';
