import { signInSchema } from './signInForm';

it.each([
  ['Sam@Example.com ', 'sam@example.com'],
  ['\u202asam@example.com\u202c', 'sam@example.com'],
  ['ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'sam@example.com'],
  ['Иван@Пример.РФ', 'иван@пример.рф'],
  ["o'neil+jobs@mail.example.co.uk", "o'neil+jobs@mail.example.co.uk"],
])('accepts %j as %s', (email, expected) => {
  expect(signInSchema.validate({ email })).toEqual({ value: { email: expected } });
});

it.each(['sam', 'sam@example', 'sam smith@example.com', 'sam@example.com.'])(
  'rejects %j',
  (email) => {
    expect(signInSchema.validate({ email }).error?.message).toBe(
      'Enter an email like name@example.com',
    );
  },
);
