// Fails a test that writes an error or warning. A test that provokes a failure, which the
// app logs, declares it with allowLoggedErrors from test/allowLoggedErrors.js.
const { format } = require("node:util");

let messages;

beforeEach(() => {
  messages = [];
  global.allowedLogPatterns = [];
  for (const methodName of ["error", "warn"]) {
    jest
      .spyOn(console, methodName)
      .mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  const unexpectedMessages = messages.filter(
    (message) =>
      !global.allowedLogPatterns.some((pattern) => pattern.test(message)),
  );
  expect(unexpectedMessages).toEqual([]);
});
