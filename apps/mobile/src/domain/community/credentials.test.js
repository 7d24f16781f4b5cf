import { describe, expect, test } from 'vitest';

import { signInSchema, signUpSchema } from './credentials';

const FIELDS = { displayName: 'Ana', email: 'ana@example.com', password: 'eight ch' };

describe('signInSchema', () => {
  test('trims the email', () => {
    expect(signInSchema.parse({ ...FIELDS, email: ' ana@example.com ' })).toEqual({
      email: 'ana@example.com',
      password: FIELDS.password,
    });
  });

  test('does not trim the password', () => {
    expect(signInSchema.parse({ ...FIELDS, password: ' abc ' }).password).toBe(' abc ');
  });
});

describe('signUpSchema', () => {
  test.each([
    ['displayName', ''],
    ['displayName', 'ana@example.com'],
    ['email', 'ana'],
    ['password', 'seven c'],
  ])('refuses the %s %j', (field, value) => {
    const { error } = signUpSchema.safeParse({ ...FIELDS, [field]: value });
    expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
  });
});
