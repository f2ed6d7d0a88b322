import { useState } from "react";

import { BottomSheet, GroupedCard, IconButton, ListRow, Text } from "@/components/ui";
import { useCurrentTime } from "@/hooks/use-current-time";
import { usePause } from "@/hooks/use-pause";
import { useServices } from "@/lib/services/context";
import { PAUSE_OPTIONS, type PauseOption } from "@/lib/settings/pause-options";
import { formatClockTime } from "@/lib/time-text";

export function PauseButton() {
  const { locale } = useServices();
  const { pauseRules } = usePause();
  const epochMs = useCurrentTime();
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: PauseOption) {
    setIsOpen(false);
    void pauseRules(option);
  }

  return (
    <>
      <IconButton
        icon="pause-circle"
        label="Pause incoming rules"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet visible={isOpen} title="Pause incoming rules" onClose={() => setIsOpen(false)}>
        <Text color="muted" className="px-1">
          Every call rings, for when you’re expecting one. Outgoing rules keep running.
        </Text>
        <GroupedCard>
          {PAUSE_OPTIONS.map((option) => (
            <ListRow
              key={option.label}
              haptic
              title={option.label}
              value={`Resumes at ${formatClockTime(option.getEnd(epochMs).getTime(), locale.uses24HourClock())}`}
              onPress={() => selectOption(option)}
            />
          ))}
        </GroupedCard>
      </BottomSheet>
    </>
  );
}
