import { getRandomValues } from "expo-crypto";
import { customRandom, urlAlphabet } from "nanoid";

import type { IdGenerator } from "@/lib/services/system";

const ID_LENGTH = 21;

// Hermes has no global `crypto`, which nanoid's default generator needs.
const createRandomBytes = (byteCount: number) => getRandomValues(new Uint8Array(byteCount));

export const ids: IdGenerator = {
  createId: () => customRandom(urlAlphabet, ID_LENGTH, createRandomBytes)(),
};
