import { formatCount } from "@/lib/plural";
import { countCharacters, getInitial, joinDetails } from "@/lib/text";

describe("formatCount", () => {
  it.each([
    [0, "0 credits"],
    [1, "1 credit"],
    [-1, "-1 credit"],
    [6, "6 credits"],
  ])("formats %i as %s", (count, expected) => {
    expect(formatCount(count, "credit")).toBe(expected);
  });

  it("uses an irregular plural", () => {
    expect(formatCount(2, "child", "children")).toBe("2 children");
  });
});

describe("getInitial", () => {
  it.each([
    [" łucja", "Ł"],
    ["e\u0301mile", "É"],
    ["𠮷田", "𠮷"],
    ["", ""],
  ])("takes the first whole character of %p", (name, expected) => {
    expect(getInitial(name)).toBe(expected);
  });
});

describe("countCharacters", () => {
  it("counts an emoji once", () => {
    expect(countCharacters("ski 🎿")).toBe(5);
  });
});

describe("joinDetails", () => {
  it("omits empty parts", () => {
    expect(joinDetails(["Ski", "", null, false, "Jonas"])).toBe("Ski · Jonas");
  });
});
