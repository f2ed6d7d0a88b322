import { useEffect } from "react";

import { ignoreError } from "@/lib/ignore-error";
import { enableForegroundNotifications } from "@/lib/platform/notification-setup";
import { dismissStaleQuestions } from "@/lib/platform/question-prompt";
import { services } from "@/lib/platform/services";

import { AppRoot } from "./app-root";

/** The app with the phone's real services. */
export function PhoneApp() {
  useEffect(() => {
    enableForegroundNotifications();
    dismissStaleQuestions().catch(ignoreError);
  }, []);

  return <AppRoot services={services} />;
}
