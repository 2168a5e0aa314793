// What Text entry needs while the user types. It loads the font reader, so it is an entry point of its own.
export * from './check-text';
export * from './open-font';
export * from './preview-text';
