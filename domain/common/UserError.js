/** An error that the user can act on. message is technical; userMessage is for the screen. */
export class UserError extends Error {
  constructor(message, userMessage) {
    super(message);
    this.name = 'UserError';
    this.userMessage = userMessage;
  }
}

export function getUserMessage(error) {
  return error.userMessage ?? 'Something went wrong. Try again.';
}
