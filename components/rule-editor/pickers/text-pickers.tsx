import { SectionLabel, SegmentedControl, TextField } from "@/components/ui";
import { useHomeRegion } from "@/hooks/use-stores";
import { formatPattern } from "@/lib/phone/format";
import { parsePattern } from "@/lib/phone/pattern";

import type { PickerProps } from "./types";

const ANSWER_OPTIONS = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

export function PatternPicker({ condition, textError, onChange }: PickerProps<"numberMatches">) {
  const homeRegion = useHomeRegion();
  const result = parsePattern(condition.params.pattern, homeRegion);

  return (
    <TextField
      autoFocus
      label="Number or range"
      keyboardType="phone-pad"
      hint={
        result.isValid
          ? `Matches ${formatPattern(result.normalized)}`
          : "End with * to match a range, like +1900*"
      }
      value={condition.params.pattern}
      error={textError}
      onChangeText={(pattern) => onChange({ ...condition, params: { pattern } })}
    />
  );
}

export function QuestionPicker({
  condition,
  direction,
  textError,
  onChange,
}: PickerProps<"question">) {
  const { params } = condition;

  return (
    <>
      <TextField
        autoFocus
        label="Question"
        placeholder={direction === "outgoing" ? "Hide your number?" : "Reject this call?"}
        hint="It appears as a notification with Yes and No."
        value={params.text}
        error={textError}
        onChangeText={(text) => onChange({ ...condition, params: { ...params, text } })}
      />
      <SectionLabel>If you don’t answer in 10 seconds</SectionLabel>
      <SegmentedControl
        label="Default answer"
        options={ANSWER_OPTIONS}
        value={params.defaultAnswer}
        onChange={(defaultAnswer) =>
          onChange({ ...condition, params: { ...params, defaultAnswer } })
        }
      />
    </>
  );
}
