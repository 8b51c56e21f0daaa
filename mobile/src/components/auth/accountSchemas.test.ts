import { createAccountSchema, resetPasswordSchema } from "./accountSchemas";

const ACCOUNT = {
  displayName: "Test account",
  email: "test@example.com",
  password: "correct horse",
};

function isAccepted(fields) {
  return createAccountSchema.safeParse({ ...ACCOUNT, ...fields }).success;
}

test.each(["test+focus@example.co.uk", "o'neil@example.com", "jörg@münchen.example"])(
  "the email %s is accepted",
  email => expect(isAccepted({ email })).toBe(true),
);

test.each([
  "",
  "test",
  "test@example",
  "test@example,com",
  "test @example.com",
  "test@example..com",
])("the email '%s' is refused", email => expect(isAccepted({ email })).toBe(false));

test.each([
  [7, false],
  [8, true],
  [128, true],
  [129, false],
])("a password of %i characters is accepted: %s", (length, expected) => {
  expect(isAccepted({ password: "x".repeat(length) })).toBe(expected);
});

test("a password keeps its outer spaces", () => {
  const password = " correct horse ";
  expect(createAccountSchema.parse({ ...ACCOUNT, password }).password).toBe(password);
});

test("the length of a name counts code points", () => {
  expect(isAccepted({ displayName: "🍅".repeat(60) })).toBe(true);
  expect(isAccepted({ displayName: "🍅".repeat(61) })).toBe(false);
});

test("a reset code may be typed in groups", () => {
  const { code } = resetPasswordSchema.parse({ code: " 012 345 ", password: ACCOUNT.password });
  expect(code).toBe("012345");
});
