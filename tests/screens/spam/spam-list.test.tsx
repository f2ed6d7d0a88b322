import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { screen as routerScreen } from "expo-router/testing-library";

import { MAX_LIST_FILE_BYTES, MAX_SPAM_ENTRY_COUNT } from "@/constants/limits";
import { buildPermissions, type TextFile } from "@/dev/fakes/device-state";
import { generateFullData } from "@/dev/full-data";
import { seedRules } from "@/dev/seed-data";
import { buildSpamRule } from "@/lib/spam/spam-rule";
import { listStoredRules, pressButton } from "@/tests/screens/support/app-commands";
import {
  renderApp,
  type RenderAppOptions,
  type TestPhone,
} from "@/tests/screens/support/render-app";
import { typePattern, waitUntilSheetCloses } from "@/tests/screens/support/spam-commands";

async function seedEntries({ stores }: TestPhone) {
  await stores.spam.getState().addEntry({ pattern: "+31205550177", note: "Survey" });
  await stores.spam.getState().addEntry({ pattern: "+33162*", note: "Telemarketing" });
}

function renderList(options: RenderAppOptions = {}) {
  return renderApp({ route: "/spam", seed: seedEntries, ...options });
}

const listPatterns = ({ stores }: TestPhone) =>
  stores.spam.getState().entries.map(({ normalized }) => normalized);

describe("entries", () => {
  it("says what to do while the list is empty", async () => {
    await renderApp({ route: "/spam" });

    expect(await screen.findByText("No numbers yet – add one or import a pack")).toBeOnTheScreen();
  });

  it("shows the normalized pattern before saving", async () => {
    await renderList();

    await typePattern("0900*");

    expect(await screen.findByText(/Saves as \+31 900\*/)).toBeOnTheScreen();
  });

  it("names the contacts that a range covers before saving", async () => {
    await renderList();

    await typePattern("06 234*");

    expect(await screen.findByText(/Covers a saved contact: Mum\./)).toBeOnTheScreen();
  });

  it("asks before discarding typed text", async () => {
    await renderList();
    await typePattern("0900");

    fireEvent.press(screen.getByLabelText("Dismiss"));
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Number or range")).toHaveDisplayValue("0900");
  });

  it("saves an edited note", async () => {
    await renderList();
    await pressButton(/Survey/);

    fireEvent.changeText(screen.getByLabelText("Note (optional)"), "Fake bank call");
    await pressButton("Save");

    expect(await screen.findByText("Fake bank call")).toBeOnTheScreen();
  });

  it("puts a deleted entry back on undo", async () => {
    const phone = await renderList();
    await pressButton(/Survey/);
    await pressButton("Delete");
    await waitUntilSheetCloses();
    expect(listPatterns(phone)).toEqual(["+33162*"]);

    await pressButton("Undo");

    expect(await screen.findByText("Survey")).toBeOnTheScreen();
  });

  it("finds an entry by its national form", async () => {
    await renderList();

    fireEvent.changeText(await screen.findByLabelText("Search numbers and notes"), "020 555");

    expect(await screen.findByText("1 of 2 entries")).toBeOnTheScreen();
    expect(screen.getByText("Survey")).toBeOnTheScreen();
  });
});

describe("without a working spam rule", () => {
  it("adds a rule that spares contacts in one tap", async () => {
    const phone = await renderList();

    await pressButton("Add rule");

    await waitFor(() => expect(screen.queryByText("No rule blocks your spam list")).toBeNull());
    expect(listStoredRules(phone)).toMatchObject([
      { conditions: [{ type: "inSpamList" }, { type: "notInContacts" }] },
    ]);
  });

  it("turns on a disabled identical rule instead of adding another", async () => {
    const phone = await renderList({
      async seed(phone) {
        await seedEntries(phone);
        await seedRules(phone.services, [{ ...buildSpamRule(buildPermissions()), enabled: false }]);
      },
    });

    await pressButton("Turn on rule");

    await waitFor(() => expect(listStoredRules(phone)).toMatchObject([{ enabled: true }]));
  });

  it("says so when only the call screening role is missing", async () => {
    await renderList({
      device: { permissions: buildPermissions(["callScreening"]) },
    });

    await pressButton("Add rule");

    expect(await screen.findByText(/Call screening is off/)).toBeOnTheScreen();
  });

  it("offers to resume a pause that lets listed numbers ring", async () => {
    const { stores } = await renderList({
      device: { fixedEpochMs: Date.parse("2027-01-13T10:30:00Z") },
      async seed(phone) {
        await seedEntries(phone);
        await seedRules(phone.services, [buildSpamRule(buildPermissions())]);
        const pause = { from: "2027-01-13T10:00:00.000Z", until: "2027-01-13T11:00:00.000Z" };
        await phone.services.database.updateSettings({ pause });
      },
    });

    await pressButton("Resume");

    await waitFor(() => expect(stores.settings.getState().settings.pause).toBeNull());
  });
});

describe("import", () => {
  async function pickFile(file: Omit<TextFile, "name">, options: RenderAppOptions = {}) {
    const nextPickedFile = { name: "list.csv", ...file };
    const phone = await renderList({ device: { nextPickedFile }, ...options });
    await pressButton("Import a list");
    await pressButton(/Choose a file/);
    return phone;
  }

  it("adds the new numbers of a file and returns to the list", async () => {
    const phone = await pickFile({ text: "020 555 0177\n070 555 0119\n" });

    await pressButton("Import 1 entry");

    await waitFor(() => expect(routerScreen).toHavePathname("/spam"));
    expect(listPatterns(phone)).toEqual(["+31705550119", "+33162*", "+31205550177"]);
  });

  it("previews why a pasted line is skipped", async () => {
    await renderList({ route: "/spam-import" });
    fireEvent.changeText(screen.getByLabelText("Numbers"), "070 555 0119\n010 555 0163\n+1*");
    await pressButton("Preview");

    fireEvent.press(await screen.findByRole("radio", { name: "Skipped · 1" }));

    expect(screen.getByText("Line 3 · At least 3 digits before *")).toBeOnTheScreen();
  });

  it("names the contacts that the list covers before importing", async () => {
    await pickFile({ text: "+3161234*\n" });

    expect(await screen.findByText(/Covers a saved contact: Client A\./)).toBeOnTheScreen();
  });

  it("refuses a file above 5 MB", async () => {
    await pickFile({ text: "070 555 0119", sizeBytes: MAX_LIST_FILE_BYTES + 1 });

    expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  });

  it("names an unsupported format", async () => {
    await pickFile({ text: "%PDF-1.7" });

    expect(await screen.findByText(/This is a PDF/)).toBeOnTheScreen();
  });

  it("offers no import when the entries do not fit", async () => {
    const { spamEntries } = generateFullData(1, {
      spamEntryCount: MAX_SPAM_ENTRY_COUNT,
      eventCount: 0,
    });

    await pickFile(
      { text: "070 555 0119" },
      { seed: ({ services }) => services.database.updateLists(() => ({ rules: [], spamEntries })) },
    );

    expect(await screen.findByText(/This import is 1 entry over the limit/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Import 1 entry" })).toBeNull();
  });

  it("asks before leaving pasted text behind", async () => {
    await renderList();
    await pressButton("Import a list");
    fireEvent.changeText(await screen.findByLabelText("Numbers"), "070 555 0119");

    await pressButton("Back");

    expect(await screen.findByText("Discard this list?")).toBeOnTheScreen();
  });
});
