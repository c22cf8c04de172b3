/**
 * Stored or imported data cannot be used. code selects the text that the user sees;
 * path names the offending value, such as "goals[3].deadline".
 */
export default class DataFormatError extends Error {
  constructor(code, message, path = null) {
    super(message);
    this.name = "DataFormatError";
    this.code = code;
    this.path = path;
  }
}
