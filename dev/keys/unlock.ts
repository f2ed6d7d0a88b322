/** Verifies the codes that unlock.private-key signs. app.config.ts refuses to build with it. */
export const DEV_UNLOCK_PUBLIC_KEY =
  "530009495beacaed606e1f3bae31b4f0f8d6f803cecdcc119fb481ecd0e72642";

/** Unlocks the dev preview and nothing else. */
export const DEV_UNLOCK_CODE =
  "MSDM80Q6-4DHNWY7K-13VNB346-Q24T3Z32-DV411MSS-R62XFEM2-24C76FWK-4ZK5T999-6NQ825BW-219ABVYN-MCVZE8SR-E82WTBF5-NVFZ5MQN-KYHJT68F";
