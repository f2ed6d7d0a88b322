import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";

import type { TimePicker } from "@/lib/services/system";

import { locale } from "./locale";

/** A fixed day, because a daylight saving change can leave today without the chosen hour. */
const REFERENCE_DATE = "2001-01-15";

export const timePicker: TimePicker = {
  pickTime(initialTime) {
    return new Promise((resolve, reject) => {
      DateTimePickerAndroid.open({
        mode: "time",
        value: new Date(`${REFERENCE_DATE}T${initialTime}:00`),
        is24Hour: locale.uses24HourClock(),
        onChange: ({ type }, date) =>
          resolve(type === "set" && date ? date.toTimeString().slice(0, "HH:mm".length) : null),
        onError: reject,
      });
    });
  },
};
