import { useState } from "react";

import { CallEventGate } from "@/components/history/call-event-gate";
import { RoleBanner } from "@/components/rules/role-banner";
import {
  Card,
  ListRow,
  Screen,
  SectionLabel,
  SegmentedControl,
  StackHeader,
  Text,
} from "@/components/ui";
import { DIRECTION_OPTIONS } from "@/constants/directions";
import { useSims } from "@/hooks/use-device-queries";
import { useRulesStore } from "@/hooks/use-stores";
import { useTestOptions } from "@/hooks/use-test-options";
import type { CallEvent } from "@/lib/history/types";
import {
  createTestForm,
  createTestFormFromEvent,
  isTestFormComplete,
  type TestForm,
} from "@/lib/preview/test-form";
import { listTestOptions } from "@/lib/preview/test-options";
import type { CallDirection } from "@/lib/services/call-control";
import { getValueOrDefault } from "@/lib/services/reading";

import { EnvironmentDetails } from "./environment-details";
import { EnvironmentPills } from "./environment-pills";
import { NumberField } from "./number-field";
import { TestResult } from "./test-result";

interface TestCallFormProps {
  direction: CallDirection;
  /** A past call to start from. */
  event?: CallEvent;
}

function TestCallForm({ direction, event }: TestCallFormProps) {
  const rules = useRulesStore((state) => state.rules);
  const [form, setForm] = useState(() =>
    event
      ? createTestFormFromEvent(event, listTestOptions(rules, direction).usesTime)
      : createTestForm(direction),
  );
  const updateForm = (update: Partial<TestForm>) =>
    setForm((current) => ({ ...current, ...update }));
  const options = useTestOptions(rules, form.direction);

  const sims = getValueOrDefault(useSims().data, []);
  const sim = sims.find((item) => item.subscriptionId === form.subscriptionId) ?? sims[0];
  const subscriptionId = sim?.subscriptionId ?? null;

  return (
    <Screen header={<StackHeader title="Test a call" />}>
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={form.direction}
        onChange={(value) => updateForm({ direction: value })}
      />
      <RoleBanner
        direction={form.direction}
        consequence={`your rules don’t affect real ${form.direction} calls`}
      />
      <NumberField form={form} onChange={updateForm} />

      <SectionLabel>Pretend that</SectionLabel>
      <EnvironmentPills form={form} options={options} onChange={updateForm} />
      <EnvironmentDetails
        form={form}
        options={options}
        sims={sims}
        subscriptionId={subscriptionId}
        onChange={updateForm}
      />

      <SectionLabel>Result</SectionLabel>
      {isTestFormComplete(form) ? (
        <TestResult form={form} subscriptionId={subscriptionId} />
      ) : (
        <Card>
          <ListRow
            icon="science"
            tone="neutral"
            title="Enter a number or choose a contact"
            subtitle="You’ll see what your rules would do, and why."
          />
        </Card>
      )}
      <Text variant="secondary" className="px-1">
        No call is placed and nothing is saved.
        {options.usesHistory && " Rules about earlier calls use your real history."}
      </Text>
    </Screen>
  );
}

interface TestCallScreenProps {
  direction?: CallDirection;
  /** A history event that fills in the form. */
  eventId?: string;
}

export function TestCallScreen({ direction = "incoming", eventId }: TestCallScreenProps) {
  if (!eventId) return <TestCallForm direction={direction} />;

  return (
    <CallEventGate eventId={eventId} title="Test a call">
      {(event) => <TestCallForm direction={event.direction} event={event} />}
    </CallEventGate>
  );
}
