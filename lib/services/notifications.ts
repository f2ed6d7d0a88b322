export interface Question {
  id: string;
  text: string;
  /** The call that the question is about, such as "Call to Client A". */
  callDescription: string;
}

/** The Yes/No heads-up notification. */
export interface QuestionPrompt {
  /** False when notifications are off, the channel is muted or Do Not Disturb is on. */
  canShow(): Promise<boolean>;
  /** Resolves with the answer. Stays pending until the user answers, so race it with a timeout. */
  askQuestion(question: Question): Promise<boolean>;
  dismissQuestion(questionId: string): Promise<void>;
}

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  /** "blockedCalls" is silent; "alerts" makes a sound. */
  channel: "blockedCalls" | "alerts";
  title: string;
  body: string;
  /** The app route that a tap opens, such as "/purchase". */
  route: string;
}

export interface NotificationService {
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(notification: LocalNotification, epochMs: number): Promise<void>;
  cancelScheduledNotification(id: string): Promise<void>;
  /** Reports the route of each tapped notification, including one that launched the app. */
  subscribeToTaps(listener: (route: string) => void): () => void;
}
