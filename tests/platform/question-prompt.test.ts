import { nativeModule } from "./native-call-control";

import { dismissStaleQuestions, questionPrompt } from "@/lib/platform/question-prompt";

import {
  pressNotification,
  resetNotifications,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  system,
} from "./fake-expo-notifications";

jest.mock("expo-notifications", () => require("./fake-expo-notifications"));

const question = { id: "q1", text: "Hide your number?", callDescription: "Call to Client A" };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function showPrompt(shownQuestion = question) {
  const onAnswer = jest.fn();
  void questionPrompt.askQuestion(shownQuestion).then(onAnswer);
  await flushPromises();
  return { onAnswer, prompt: [...system.presented.values()].at(-1) };
}

async function pressButton(prompt, buttonTitle) {
  const action = prompt.actions.find((candidate) => candidate.buttonTitle === buttonTitle);
  pressNotification(prompt.identifier, action.identifier);
  await flushPromises();
}

function presentStaleNotification(identifier) {
  system.presented.set(identifier, { identifier, content: {} });
}

beforeEach(resetNotifications);

describe("askQuestion", () => {
  it.each([
    ["background", false],
    ["foreground", true],
  ])("shows a heads-up with the app in the %s", async (_, isAppInForeground) => {
    system.isAppInForeground = isAppInForeground;

    const { prompt } = await showPrompt();

    expect(prompt).toMatchObject({
      isHeadsUp: true,
      content: { title: "Call to Client A", body: "Hide your number?" },
    });
  });

  it("has buttons that do not open the app", async () => {
    const { prompt } = await showPrompt();

    expect(prompt.actions.map(({ options }) => options.opensAppToForeground)).toEqual([
      false,
      false,
    ]);
  });

  it.each([
    ["Yes", true],
    ["No", false],
  ])("resolves %s as %s", async (buttonTitle, expectedAnswer) => {
    const { prompt, onAnswer } = await showPrompt();

    await pressButton(prompt, buttonTitle);

    expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  });

  it("does not take a tap on the text as an answer", async () => {
    const { prompt, onAnswer } = await showPrompt();

    pressNotification(prompt.identifier);
    await flushPromises();

    expect(onAnswer).not.toHaveBeenCalled();
  });

  it("ignores the answer to another question", async () => {
    const first = await showPrompt();
    const second = await showPrompt({ ...question, id: "q2" });

    await pressButton(second.prompt, "Yes");

    expect(first.onAnswer).not.toHaveBeenCalled();
  });

  it("rejects when the notification cannot be posted", async () => {
    scheduleNotificationAsync.mockRejectedValueOnce(new Error("Failed to schedule"));

    await expect(questionPrompt.askQuestion(question)).rejects.toThrow("Failed to schedule");
  });

  it("removes the prompt of a killed process", async () => {
    presentStaleNotification("question-old");

    await showPrompt();

    expect([...system.presented.keys()]).toEqual(["question-q1"]);
  });
});

describe("dismissQuestion", () => {
  it("removes the prompt", async () => {
    await showPrompt();

    await questionPrompt.dismissQuestion("q1");

    expect(system.presented.size).toBe(0);
  });

  it("prevents a prompt that is still being set up", async () => {
    void questionPrompt.askQuestion(question);

    await questionPrompt.dismissQuestion("q1");
    await flushPromises();

    expect(system.presented.size).toBe(0);
  });
});

describe("dismissStaleQuestions", () => {
  it("keeps an open question and other notifications", async () => {
    await showPrompt();
    presentStaleNotification("trial-ended");
    presentStaleNotification("question-old");

    await dismissStaleQuestions();

    expect([...system.presented.keys()]).toEqual(["question-q1", "trial-ended"]);
  });
});

describe("canShow", () => {
  it("is true before the first question, when no channel exists yet", async () => {
    nativeModule.canShowHeadsUp.mockImplementation(async (id) => system.channels.has(id));

    expect(await questionPrompt.canShow()).toBe(true);
  });

  it("is false when Android would show no heads-up", async () => {
    nativeModule.canShowHeadsUp.mockResolvedValue(false);

    expect(await questionPrompt.canShow()).toBe(false);
  });

  it("is false when the channel cannot be created", async () => {
    nativeModule.canShowHeadsUp.mockResolvedValue(true);
    setNotificationChannelAsync.mockRejectedValueOnce(new Error("No channel"));

    expect(await questionPrompt.canShow()).toBe(false);
  });
});
