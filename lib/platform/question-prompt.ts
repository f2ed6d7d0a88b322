import {
  addNotificationResponseReceivedListener,
  dismissNotificationAsync,
  type EventSubscription,
  getPresentedNotificationsAsync,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
} from "expo-notifications";

import type { Question, QuestionPrompt } from "@/lib/services/notifications";
import { NativeCallControl } from "@/modules/call-control";

import { prepareChannel } from "./notification-setup";

const CHANNEL_ID = "questions";
const CATEGORY_ID = "question";
const YES_ACTION_ID = "yes";
const NO_ACTION_ID = "no";
const IDENTIFIER_PREFIX = "question-";

/** The answer listener of each open question, by notification identifier. */
const openQuestions = new Map<string, EventSubscription>();

async function closeQuestion(identifier: string): Promise<void> {
  openQuestions.get(identifier)?.remove();
  openQuestions.delete(identifier);
  await dismissNotificationAsync(identifier);
}

/** A prompt outlives a killed process, and its buttons then do nothing. */
export async function dismissStaleQuestions(): Promise<void> {
  const staleIdentifiers = (await getPresentedNotificationsAsync())
    .map(({ request }) => request.identifier)
    .filter((identifier) => identifier.startsWith(IDENTIFIER_PREFIX))
    .filter((identifier) => !openQuestions.has(identifier));
  await Promise.all(staleIdentifiers.map(closeQuestion));
}

function waitForAnswer(identifier: string): Promise<boolean> {
  return new Promise((resolve) => {
    const subscription = addNotificationResponseReceivedListener((response) => {
      const { actionIdentifier, notification } = response;
      const isAnswer = actionIdentifier === YES_ACTION_ID || actionIdentifier === NO_ACTION_ID;
      if (isAnswer && notification.request.identifier === identifier) {
        resolve(actionIdentifier === YES_ACTION_ID);
      }
    });
    openQuestions.set(identifier, subscription);
  });
}

async function postQuestion(identifier: string, question: Question): Promise<void> {
  const options = { opensAppToForeground: false };
  await Promise.all([
    prepareChannel(CHANNEL_ID),
    setNotificationCategoryAsync(CATEGORY_ID, [
      { identifier: YES_ACTION_ID, buttonTitle: "Yes", options },
      { identifier: NO_ACTION_ID, buttonTitle: "No", options },
    ]),
    dismissStaleQuestions(),
  ]);
  // The call can end, and dismiss its question, during the setup.
  if (!openQuestions.has(identifier)) return;

  await scheduleNotificationAsync({
    identifier,
    // The question is the body because Android cuts a title off after one line.
    content: {
      title: question.callDescription,
      body: question.text,
      categoryIdentifier: CATEGORY_ID,
      autoDismiss: false,
    },
    // A null trigger would use the library's fallback channel.
    trigger: { channelId: CHANNEL_ID },
  });
}

export const questionPrompt: QuestionPrompt = {
  async canShow() {
    try {
      await prepareChannel(CHANNEL_ID);
      return await NativeCallControl.canShowHeadsUp(CHANNEL_ID);
    } catch {
      return false;
    }
  },

  async askQuestion(question) {
    const identifier = IDENTIFIER_PREFIX + question.id;
    const answer = waitForAnswer(identifier);
    await postQuestion(identifier, question);
    return answer;
  },

  dismissQuestion: (questionId) => closeQuestion(IDENTIFIER_PREFIX + questionId),
};
