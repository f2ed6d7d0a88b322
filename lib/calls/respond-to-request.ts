import { mayHaveLostPrefixSymbols } from "@/lib/phone/typed-prefix";
import { type CallContext, NO_ANSWER } from "@/lib/rules/engine/call-context";
import { FactCache } from "@/lib/rules/engine/facts";
import type { CallRequest } from "@/lib/services/call-control";
import type { CallServices } from "@/lib/services/types";

import { decideWithAnswers } from "./ask-questions";
import { type CallResult, createFailedResult, createResult } from "./call-result";
import { buildResponse, decideCall, type DecidedCall } from "./decide-call";
import { createFactReaders } from "./fact-readers";
import { parseCall } from "./parse-call";
import { resolveBefore, resolveBeforeReadTimeout } from "./timeouts";

type DefaultDecision = DecidedCall & { hasQuestion: boolean };

/** Decides with the default answer to every question, and reports whether one was reached. */
async function decideWithDefaults(
  request: CallRequest,
  services: CallServices,
): Promise<DefaultDecision> {
  const configuration = await services.database.loadConfiguration();
  const call = parseCall(request, configuration.settings.homeRegion);
  let hasQuestion = false;
  const context: CallContext = {
    call,
    facts: new FactCache(createFactReaders(call, configuration.rules, services)),
    async askQuestion() {
      hasQuestion = true;
      return NO_ANSWER;
    },
  };
  return { ...(await decideCall(context, configuration)), hasQuestion };
}

function isSafeToSend(decided: DecidedCall | null): boolean {
  return decided !== null && !decided.decision.isHidingUndecided;
}

async function canPromptUser(decided: DecidedCall, services: CallServices): Promise<boolean> {
  // A question places the call again, which would drop a typed prefix that could not be restored.
  if (mayHaveLostPrefixSymbols(decided.context.call.dialString)) return false;
  // The prompt names the contact if the lookup returns in time; the question does not wait for it.
  void decided.context.facts.load("contacts");
  return services.questionPrompt.canShow();
}

/** Decides the call and gives native code at most one response. */
export async function respondToRequest(
  request: CallRequest,
  services: CallServices,
): Promise<CallResult> {
  const { requestId } = request;
  const { callControl } = services;
  const timeout = callControl.waitForDecisionTimeout(requestId);

  let defaults = await resolveBefore(decideWithDefaults(request, services), timeout);
  if (!isSafeToSend(defaults) && request.direction === "outgoing") {
    // The call is cancelled, so that it cannot leave with the number showing, and read once more.
    callControl.applyFallback(requestId);
    defaults = await resolveBefore(decideWithDefaults(request, services), timeout);
  }

  const isHeld =
    defaults !== null &&
    isSafeToSend(defaults) &&
    defaults.hasQuestion &&
    (await resolveBeforeReadTimeout(canPromptUser(defaults, services))) === true &&
    callControl.holdForQuestion(requestId, buildResponse(defaults));
  const heldDefaults = isHeld ? defaults : null;

  const decided = heldDefaults
    ? await decideWithAnswers(requestId, heldDefaults, services)
    : defaults;
  if (decided === null || !isSafeToSend(decided)) {
    callControl.applyFallback(requestId);
    return createFailedResult(request.direction, decided ?? defaults, heldDefaults);
  }

  const response = buildResponse(decided);
  const receipt = callControl.respondToCall(requestId, response);
  return createResult(decided, response, receipt, heldDefaults);
}
