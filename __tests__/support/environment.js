// Skips the disposal of the worker's heap, which can outlast the half second that Jest allows for an
// exit. A leaked timer or socket still prevents `beforeExit`, and so is still reported.
process.once('beforeExit', () => process.exit());

module.exports = require(require('@react-native/jest-preset').testEnvironment);
