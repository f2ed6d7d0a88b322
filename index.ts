// Installs Expo's runtime polyfills, such as URL and TextDecoder.
import "expo";
import { AppRegistry } from "react-native";

import { PhoneApp } from "@/components/phone-app";
import { runCallTask } from "@/lib/platform/call-task";
import { CALL_TASK_NAME } from "@/modules/call-control";

// Metro's inlineRequires loads each import inside its callback, so a call loads no UI module.
// `npm run check:android` verifies that on the production bundle.
AppRegistry.registerHeadlessTask(CALL_TASK_NAME, () => runCallTask);
AppRegistry.registerComponent("main", () => PhoneApp);
