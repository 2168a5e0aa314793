// All that the app may import from the server: shapes, messages and the voucher check.
export * from './account';
export * from './calls';
export * from './products';
export * from './refusal';
export * from './typed-code';
export * from './voucher';
