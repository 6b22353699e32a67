/** An error that the user can act on. message is technical; userMessage is for the screen. */
export class UserError extends Error {
  constructor(message, userMessage) {
    super(message);
    this.name = 'UserError';
    this.userMessage = userMessage;
  }
}

/** An error without a userMessage is a defect, unless it only says that the work was aborted. */
export function isUnexpectedError(error) {
  return error.userMessage === undefined && error.name !== 'AbortError';
}

export function getUserMessage(error) {
  return error.userMessage ?? 'Something went wrong. If it keeps happening, tell your administrator.';
}
