import { createTitleSchema } from "./titles";

const titleSchema = createTitleSchema("Too short");

describe("a title", () => {
  test("loses outer spaces and pasted line breaks", () => {
    expect(titleSchema.parse("  Buy\r\n\tmilk\u0000 ")).toBe("Buy milk");
  });

  test("loses the half of an emoji, which the API would refuse, and keeps whole ones", () => {
    expect(titleSchema.parse("\udf45Buy 🍅 \ud83c")).toBe("Buy 🍅");
  });

  test("may have 120 code points", () => {
    expect(titleSchema.safeParse("🍅".repeat(120)).success).toBe(true);
  });

  test.each(["", " \n ", "a".repeat(121)])("of %j is refused", title => {
    expect(titleSchema.safeParse(title).success).toBe(false);
  });
});
