import { ignoreError } from "@/lib/ignore-error";

import { type DatabaseEvent, NOTICE_IDS, type NoticeId } from "./types";
import type { ValueStore, Write } from "./value-store";

export type Notices = ReturnType<typeof createNotices>;

const getNoticeKey = (id: NoticeId) => `notice/${id}`;

/** Notices are stored, because the call task can raise one long before a screen shows it. */
export function createNotices(values: ValueStore, publish: (event: DatabaseEvent) => void) {
  const activeIds = new Set<NoticeId>();
  const listActiveIds = () => NOTICE_IDS.filter((id) => activeIds.has(id));

  /** Shows the notice in this process, and returns the write that stores it. */
  function raiseNotice(id: NoticeId): Write {
    activeIds.add(id);
    publish({ type: "noticesChanged", ids: listActiveIds() });
    return [getNoticeKey(id), true];
  }

  return {
    raiseNotice,
    saveNotice: (id: NoticeId) => values.commit([raiseNotice(id)]).catch(ignoreError),
    /** The failure that raised a notice may also have prevented its write. */
    saveActiveNotices: () => values.commit(listActiveIds().map(raiseNotice)),

    async listNotices(): Promise<NoticeId[]> {
      const texts = await values.readTexts(NOTICE_IDS.map(getNoticeKey));
      for (const id of NOTICE_IDS) if (texts.has(getNoticeKey(id))) activeIds.add(id);
      return listActiveIds();
    },

    async dismissNotice(id: NoticeId): Promise<void> {
      activeIds.delete(id);
      publish({ type: "noticesChanged", ids: listActiveIds() });
      await values.removeKeys([getNoticeKey(id)]).catch(ignoreError);
    },
  };
}
