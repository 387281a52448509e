/** A file that is refused. `userMessage` names the cause in the user's words. */
export class ImportError extends Error {
  readonly userMessage: string;

  constructor(message: string, userMessage: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ImportError';
    this.userMessage = userMessage;
  }
}
