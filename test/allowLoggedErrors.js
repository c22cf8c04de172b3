/** Lets the current test log errors that match pattern. Any other console error fails it. */
export default function allowLoggedErrors(pattern) {
  global.allowedLogPatterns.push(pattern);
}
