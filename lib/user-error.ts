/** An error whose message is written for the user and can be shown as it is. */
export class UserError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "UserError";
  }
}

export function getUserMessage(error: unknown): string {
  return error instanceof UserError ? error.message : "Something went wrong. Please try again.";
}
