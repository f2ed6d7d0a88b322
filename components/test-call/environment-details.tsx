import { TextField } from "@/components/ui";
import type { TestOptions } from "@/lib/preview/test-options";
import type { Sim } from "@/lib/services/device";

import { PillGroup } from "./pill-group";
import type { TestFieldProps } from "./types";

const ANSWER_OPTIONS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
  { value: undefined, label: "No answer" },
];

interface EnvironmentDetailsProps extends TestFieldProps {
  options: TestOptions;
  sims: Sim[];
  subscriptionId: number | null;
}

/** The environment values that take a choice or text: the meeting, the SIM and the answers. */
export function EnvironmentDetails(props: EnvironmentDetailsProps) {
  const { form, options, sims, subscriptionId, onChange } = props;
  const { meeting, answers } = form;

  function setAnswer(conditionId: string, answer: boolean | undefined) {
    const nextAnswers = { ...answers };
    if (answer === undefined) delete nextAnswers[conditionId];
    else nextAnswers[conditionId] = answer;
    onChange({ answers: nextAnswers });
  }

  return (
    <>
      {meeting && options.calendars.length > 1 && (
        <PillGroup
          label="The meeting is in"
          options={options.calendars.map(({ id, name }) => ({ value: id, label: name }))}
          value={meeting.calendarId}
          onChange={(calendarId) => onChange({ meeting: { ...meeting, calendarId } })}
        />
      )}
      {meeting && options.usesMeetingTitle && (
        <TextField
          label="Meeting title"
          value={meeting.title}
          onChangeText={(title) => onChange({ meeting: { ...meeting, title } })}
        />
      )}
      {sims.length > 1 && (
        <PillGroup
          label={form.direction === "incoming" ? "The call comes in on" : "You dial on"}
          options={sims.map((sim) => ({ value: sim.subscriptionId, label: sim.name }))}
          value={subscriptionId}
          onChange={(value) => onChange({ subscriptionId: value })}
        />
      )}
      {options.questions.map(({ conditionId, text }) => (
        <PillGroup
          key={conditionId}
          label={`Your answer to “${text}”`}
          options={ANSWER_OPTIONS}
          value={answers[conditionId]}
          onChange={(answer) => setAnswer(conditionId, answer)}
        />
      ))}
    </>
  );
}
