import { describe, expect, it } from "vitest";

import { createFakeContacts, remapContactId } from "@/dev/fakes/contacts";
import { createDevice } from "@/dev/fakes/device-state";

const MUM = { id: "mum", name: "Mum", numbers: ["06-2345 6789"], groupIds: [] };

describe("the fake address book", () => {
  it("finds a number that was saved in another format", async () => {
    const contacts = createFakeContacts(createDevice({ contacts: [MUM] }));
    expect((await contacts.findContactsByNumber("+31623456789")).value).toMatchObject([
      { id: "mum" },
    ]);
  });

  it("resolves an id through two merges and omits a deleted one", async () => {
    const device = createDevice({ contacts: [MUM] });
    remapContactId(device, "mum", "mum-2");
    remapContactId(device, "mum-2", "mum-3");

    const reading = await createFakeContacts(device).resolveContactIds(["mum", "deleted"]);

    expect(reading.value).toEqual({ mum: "mum-3" });
  });
});
