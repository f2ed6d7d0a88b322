import { useEffect } from "react";

import { enableForegroundNotifications } from "@/lib/platform/notification-setup";
import { dismissStaleQuestions } from "@/lib/platform/question-prompt";
import { services } from "@/lib/platform/services";

import { AppRoot } from "./app-root";

/** The app with the phone's real services. */
export function PhoneApp() {
  useEffect(() => {
    enableForegroundNotifications();
    void dismissStaleQuestions();
  }, []);

  return <AppRoot services={services} />;
}
