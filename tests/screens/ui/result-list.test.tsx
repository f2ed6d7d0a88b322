import { act, renderHook } from "@testing-library/react-native";

import { useResultList } from "@/hooks/use-result-list";

const items = Array.from({ length: 100 }, (_, index) => index);

function renderResultList() {
  return renderHook(({ query }: { query: string }) => useResultList(items, query), {
    initialProps: { query: "" },
  });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("lists only the rows above the keyboard right after a keystroke", () => {
  const { result, rerender } = renderResultList();

  rerender({ query: "a" });

  expect(result.current.data).toEqual(items.slice(0, 7));
});

it("lists every row once typing pauses", () => {
  const { result, rerender } = renderResultList();

  rerender({ query: "a" });
  act(() => jest.runOnlyPendingTimers());

  expect(result.current.data).toEqual(items);
});
