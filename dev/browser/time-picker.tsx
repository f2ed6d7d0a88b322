import { useState } from "react";
import { create } from "zustand";

import { BottomSheet, Button, TextField } from "@/components/ui";
import type { TimePicker } from "@/lib/services/system";

interface TimeRequest {
  initialTime: string;
  resolve(time: string | null): void;
}

const useTimeRequest = create<{ request: TimeRequest | null }>(() => ({ request: null }));

/** Stands in for Android's clock dialog. `TimePickerHost` draws it. */
export const browserTimePicker: TimePicker = {
  pickTime: (initialTime) =>
    new Promise((resolve) => useTimeRequest.setState({ request: { initialTime, resolve } })),
};

function TimePickerSheet({ request }: { request: TimeRequest }) {
  const [text, setText] = useState(request.initialTime);
  const [error, setError] = useState<string | null>(null);

  function closePicker(time: string | null) {
    useTimeRequest.setState({ request: null });
    request.resolve(time);
  }

  function submitTime() {
    const time = text.trim().padStart(5, "0");
    if (/^([01]\d|2[0-3]):[0-5]\d$/.test(time)) closePicker(time);
    else setError("Use a time like 21:00");
  }

  return (
    <BottomSheet visible title="Select time" onClose={() => closePicker(null)}>
      <TextField
        selectTextOnFocus
        label="Time"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitTime}
      />
      <Button label="OK" onPress={submitTime} />
    </BottomSheet>
  );
}

/** Mounts the sheet only on request, so that it opens above a sheet of the app. */
export function TimePickerHost() {
  const request = useTimeRequest((state) => state.request);
  return request && <TimePickerSheet request={request} />;
}
