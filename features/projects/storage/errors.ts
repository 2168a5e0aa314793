export class DamagedProjectError extends Error {
  constructor(cause?: unknown) {
    super('This project’s files are damaged, so it cannot be opened. Your other projects are not affected.', { cause });
  }
}

export class NewerFormatError extends Error {
  constructor() {
    super('This project was saved by a newer version of the app. Update the app to open it.');
  }
}

export class SaveFailedError extends Error {
  constructor(cause: unknown) {
    super('This could not be saved. The device may be out of space: free some and try again.', { cause });
  }
}
