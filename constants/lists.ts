/** `FlatList` props that keep a list of thousands of rows quick to open and to filter. */
export const LONG_LIST_PROPS = {
  initialNumToRender: 10,
  maxToRenderPerBatch: 6,
  windowSize: 5,
  keyboardShouldPersistTaps: "handled",
} as const;
