import { createStore } from "zustand/vanilla";

import type { StoreServices } from "./store-services";
import type { NoticeId, StorageNoticesState } from "./types";

const NOTICE_MESSAGES: Record<NoticeId, string> = {
  storageRestored:
    "Ringrule’s storage was reset. Your rules, spam list and settings were restored from a copy on this phone, but your call history is gone.",
  valueRestored:
    "Some saved data was damaged and has been restored from a copy on this phone. Check your latest changes.",
  valueUnreadable: "Part of your call history was damaged and can’t be shown.",
  historyEvicted: "Storage was full, so the oldest calls were removed from History.",
  callNotLogged:
    "A call couldn’t be saved to History. Check that your phone has free storage space.",
};

const listNotices = (ids: NoticeId[]) => ids.map((id) => ({ id, message: NOTICE_MESSAGES[id] }));

export function createStorageNoticesStore({ database }: StoreServices, ids: NoticeId[]) {
  const store = createStore<StorageNoticesState>(() => ({
    notices: listNotices(ids),
    dismissNotice: (id) => database.dismissNotice(id),
  }));

  database.subscribe((event) => {
    if (event.type === "noticesChanged") store.setState({ notices: listNotices(event.ids) });
  });
  return store;
}
