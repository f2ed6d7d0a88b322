import type { CallDirection } from "@/lib/services/call-control";

type SampleCall = [
  time: string,
  direction: CallDirection,
  number: string | null,
  situation?: "inMeeting",
];

const CLIENT_A = "+31612345678";
const MUM = "+31623456789";
const OFFICE_DESK = "+31205550100";
const ENERGY_SELLER = "+31205550177";

/** One list per day, ending with today. */
export const SAMPLE_CALLS_BY_DAY: SampleCall[][] = [
  [
    ["09:12", "incoming", "+18005550142"],
    ["10:40", "outgoing", CLIENT_A],
    ["13:05", "incoming", "+33162554410"],
    ["17:31", "incoming", null],
  ],
  [
    ["08:47", "incoming", "+18005550117"],
    ["10:15", "incoming", "+31656789012", "inMeeting"],
    ["11:22", "incoming", "+33162031877"],
    ["12:58", "incoming", ENERGY_SELLER],
    ["14:09", "incoming", "+18005550100"],
    ["15:36", "outgoing", OFFICE_DESK],
    ["16:44", "incoming", "+447012345678"],
    ["19:20", "incoming", "+31645678901"],
  ],
  [
    ["09:30", "outgoing", "+31205550188"],
    ["11:03", "incoming", "+18005550163"],
    ["15:48", "incoming", "+33162554410"],
  ],
  [
    ["08:55", "incoming", "+18005550129"],
    ["09:41", "incoming", "+33162908231"],
    ["10:26", "incoming", "+31705550119"],
    ["11:10", "outgoing", "+31634567890"],
    ["12:17", "incoming", "+18005550100"],
    ["13:52", "incoming", null],
    ["15:04", "incoming", ENERGY_SELLER],
    ["18:39", "incoming", "+18005550174"],
  ],
  [
    ["09:18", "incoming", "+33162031877"],
    ["10:02", "outgoing", "+442079460018"],
    ["12:45", "incoming", "+18005550142"],
    ["14:27", "incoming", "+447012345678"],
    ["16:13", "incoming", ENERGY_SELLER],
    ["20:05", "outgoing", MUM],
  ],
  [
    ["07:58", "incoming", "+18005550117"],
    ["08:12", "incoming", "+31205550142"],
    ["10:30", "incoming", MUM],
    ["16:50", "incoming", OFFICE_DESK, "inMeeting"],
  ],
  [
    ["08:21", "incoming", "+33162908231"],
    ["09:05", "incoming", null],
    ["11:42", "outgoing", CLIENT_A],
    ["14:15", "incoming", "+18005550100"],
  ],
];
