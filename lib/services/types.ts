import type { Database } from "@/lib/storage/types";

import type { Billing } from "./billing";
import type { CallControl } from "./call-control";
import type {
  BluetoothService,
  CalendarService,
  ContactsService,
  SimService,
  WifiService,
} from "./device";
import type { NotificationService, QuestionPrompt } from "./notifications";
import type { PermissionService } from "./permissions";
import type {
  AppLifecycle,
  BuildInfo,
  ClipboardService,
  Clock,
  DocumentService,
  Haptics,
  IdGenerator,
  LinkService,
  LocaleService,
  PackServer,
  SharedTextService,
  TimePicker,
} from "./system";

/** What the headless task needs. None of these may load a UI module. */
export interface CallServices {
  clock: Clock;
  ids: IdGenerator;
  /** One instance per process, so that the task and the screens share a write queue. */
  database: Database;
  callControl: CallControl;
  contacts: ContactsService;
  calendar: CalendarService;
  bluetooth: BluetoothService;
  wifi: WifiService;
  sims: SimService;
  permissions: PermissionService;
  questionPrompt: QuestionPrompt;
  notifications: NotificationService;
}

/** Everything outside the app's own logic. Each entry point builds one and passes it in. */
export interface Services extends CallServices {
  billing: Billing;
  packServer: PackServer;
  documents: DocumentService;
  clipboard: ClipboardService;
  sharedText: SharedTextService;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  timePicker: TimePicker;
  links: LinkService;
  locale: LocaleService;
  build: BuildInfo;
}
