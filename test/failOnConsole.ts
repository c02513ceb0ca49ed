import { format } from 'node:util';

const messages: string[] = [];

// A throw at this point could be caught by the code under test, so `afterEach` fails the test.
console.error = console.warn = (...args) => void messages.push(format(...args));

afterEach(() => {
  if (messages.length > 0) throw new Error(`Console output:\n${messages.splice(0).join('\n')}`);
});
