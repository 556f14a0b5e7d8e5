// React's development build captures a stack for the first 10,000 elements of every second, which
// takes a sixth of the tests' time. React keeps the `performance` object that it finds on load, and
// with a stopped one that second never ends. All other code gets a running clock.
globalThis.performance = { now: () => 0 };
require('react-test-renderer');
globalThis.performance = { now: Date.now };
