import { toggleItems } from "~/lib/toggle-items";

it("adds the items when one of them is not selected", () => {
  expect(toggleItems(["a"], ["a", "b"])).toEqual(new Set(["a", "b"]));
});

it("removes the items when all of them are selected", () => {
  expect(toggleItems(["a", "b", "c"], ["a", "b"])).toEqual(new Set(["c"]));
});
