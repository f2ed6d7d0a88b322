import { useState } from "react";
import { Keyboard } from "react-native";

/** The state of the sheet that adds an item to `items`, or edits or removes one of them. */
export function useItemSheet<Item>(items: Item[], onChange: (items: Item[]) => void) {
  const [sheet, setSheet] = useState({
    key: 0,
    isVisible: false,
    index: 0,
    item: null as Item | null,
  });
  const closeSheet = () => setSheet({ ...sheet, isVisible: false });

  /** An `index` of `items.length` adds an item. */
  function openSheet(index: number) {
    // Android would bring the keyboard back for the name field when the sheet closes.
    Keyboard.dismiss();
    setSheet({ key: sheet.key + 1, isVisible: true, index, item: items[index] ?? null });
  }

  function replaceItem(replacement: Item[]) {
    // The sheet's controls stay on screen while it slides away, and must not fire twice.
    if (!sheet.isVisible) return;
    onChange([...items.slice(0, sheet.index), ...replacement, ...items.slice(sheet.index + 1)]);
    closeSheet();
  }

  return {
    /** `key` changes each time the sheet opens, which resets its draft. */
    sheet,
    openSheet,
    closeSheet,
    submitItem: (item: Item) => replaceItem([item]),
    removeItem: () => replaceItem([]),
  };
}
