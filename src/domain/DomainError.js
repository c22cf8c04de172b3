/**
 * A rule refuses an action. code selects the text that the user sees
 * (containers/NoticeSnackbar/errorMessages.js); message is for developers.
 */
export default class DomainError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "DomainError";
    this.code = code;
  }
}
