import type { CallContext, QuestionCondition } from "@/lib/rules/engine/call-context";
import { createReading, getValueOrDefault } from "@/lib/services/reading";
import type { CallServices } from "@/lib/services/types";

import { describeCall } from "./call-description";
import { decideCall, type DecidedCall } from "./decide-call";
import { resolveBefore, resolveBeforeReadTimeout } from "./timeouts";

/**
 * Decides the call again, with the user's answers in place of the defaults. All questions share
 * one timeout. Call it after `holdForQuestion`. Resolves with null if a read hangs.
 */
export function decideWithAnswers(
  requestId: string,
  { context, configuration }: DecidedCall,
  { callControl, questionPrompt }: CallServices,
): Promise<DecidedCall | null> {
  let hasTimedOut = false;
  const timeout = callControl.waitForQuestionTimeout(requestId).then(() => {
    hasTimedOut = true;
  });

  async function promptUser(id: string, text: string): Promise<boolean> {
    const contactName = getValueOrDefault(context.facts.find("contacts"), [])[0]?.name ?? null;
    const callDescription = describeCall({ ...context.call, contactName });
    return questionPrompt.askQuestion({ id, text, callDescription });
  }

  async function dismissPrompt(id: string): Promise<void> {
    await questionPrompt.dismissQuestion(id);
  }

  async function askQuestion(condition: QuestionCondition) {
    if (hasTimedOut) return createReading(null);
    const questionId = `${requestId}:${condition.id}`;
    const answer = await resolveBefore(promptUser(questionId, condition.params.text), timeout);
    // The call does not wait for the dismissal. A prompt that remains is removed at the next start.
    void Promise.allSettled([dismissPrompt(questionId)]);
    return createReading(answer);
  }

  const askingContext: CallContext = { ...context, askQuestion };
  return resolveBeforeReadTimeout(decideCall(askingContext, configuration), timeout);
}
