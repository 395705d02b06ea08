import {
  emailFormSchema,
  feedbackFormSchema,
  nameFormSchema,
  normalizeSignInCode,
} from './accountSchemas';

test('a code pasted in full-width digits with a space is accepted', () => {
  expect(normalizeSignInCode('４８１ ２０７')).toBe('481207');
});

test('an address in full-width capitals is normalised', () => {
  expect(emailFormSchema.parse({ email: ' Ｔaro＠Example.com ' })).toEqual({
    email: 'taro@example.com',
  });
});

test.each([
  [0, false],
  [1, true],
  [60, true],
  [61, false],
])('a name of %d characters is valid: %s', (characterCount, expected) => {
  expect(nameFormSchema.safeParse({ displayName: '𠮷'.repeat(characterCount) }).success).toBe(
    expected,
  );
});

test.each([
  [9, false],
  [10, true],
  [2000, true],
  [2001, false],
])('a message of %d characters is valid: %s', (characterCount, expected) => {
  const feedback = {
    category: 'idea',
    message: ` ${'あ'.repeat(characterCount)} `,
    replyEmail: '',
  };

  expect(feedbackFormSchema.safeParse(feedback).success).toBe(expected);
});
