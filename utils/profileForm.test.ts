import { profileSchema } from './profileForm';

function getNameError(name: string) {
  return profileSchema.validate({ name }).error?.message;
}

it('rejects a name of only spaces', () => {
  expect(getNameError('   ')).toBe('Enter your name');
});

it('accepts a name of 100 code points', () => {
  expect(getNameError('𠮷'.repeat(100))).toBeUndefined();
});

it('rejects a name of 101 characters', () => {
  expect(getNameError('a'.repeat(101))).toBe('Use at most 100 characters');
});
