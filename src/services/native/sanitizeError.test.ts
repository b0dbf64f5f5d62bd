import { sanitizeError } from './sanitizeError';

function buildError(properties: object) {
  return Object.assign(new TypeError('bea@example.com answered "digoxin"'), properties);
}

it('replaces the message with the name and code', () => {
  const error = buildError({ code: 'network_error' });

  expect(sanitizeError(error).message).toBe('TypeError: network_error');
});

it.each(['bea@example.com', 'give 5 mg', 2.5])('drops the code %p', code => {
  expect(sanitizeError(buildError({ code })).message).toBe('TypeError: no_code');
});

it('drops a name that is not an error class name', () => {
  expect(sanitizeError(buildError({ name: 'bea@example.com' })).message).toBe('Error: no_code');
});

it('copies no other property', () => {
  const error = buildError({ cause: new Error('digoxin'), config: { data: 'bea@example.com' } });

  expect(Object.getOwnPropertyNames(sanitizeError(error)).sort()).toEqual(['message', 'stack']);
});

it.each([
  ['address at index.android.bundle:1:420', 'address at index.android.bundle:1:420'],
  ['address at /var/4F2A/Handa.app/main.jsbundle:1:420', 'address at main.jsbundle:1:420'],
  ['/Users/bea/build/main.jsbundle:12:7', 'main.jsbundle:12:7'],
])('keeps the frame location %s as %s', (location, expectedLocation) => {
  const error = buildError({ stack: `TypeError: digoxin\n    at gradeAnswer (${location})` });

  expect(sanitizeError(error).stack).toBe(
    `TypeError: no_code\n    at gradeAnswer (${expectedLocation})`,
  );
});

it.each([
  'second line of an answer',
  '    at bedtime (dose 1:10:00)',
  '    at bea@example.com (address at main.jsbundle:1:2)',
])('drops the message line %p from the stack', line => {
  const error = buildError({ stack: `TypeError: first line\n${line}` });

  expect(sanitizeError(error).stack).toBe('TypeError: no_code');
});

it.each([
  ['bea@example.com', 'NonError: string'],
  [{ answer: 'digoxin' }, 'NonError: object'],
  [undefined, 'NonError: undefined'],
])('reports only the type of the thrown value %p', (value, expectedStack) => {
  expect(sanitizeError(value).stack).toBe(expectedStack);
});
