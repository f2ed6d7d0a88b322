import { type ReactNode, useCallback, useState } from "react";

import { ConfirmDialog } from "@/components/ui";
import { LOCATION_DISCLOSURE } from "@/constants/permission-appearance";
import { LocationDisclosureContext } from "@/hooks/use-request-permission";

/** Shows the disclosure that `useRequestPermission` awaits before it requests location. */
export function LocationDisclosureProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<{ resolve: (isAccepted: boolean) => void } | null>(null);

  const showDisclosure = useCallback(
    () => new Promise<boolean>((resolve) => setRequest({ resolve })),
    [],
  );

  function closeDisclosure(isAccepted: boolean) {
    request?.resolve(isAccepted);
    setRequest(null);
  }

  return (
    <LocationDisclosureContext value={showDisclosure}>
      {children}
      {/* Mounted on demand, so that it stacks above a sheet that is already open. */}
      {request && (
        <ConfirmDialog
          visible
          title="Allow location for Wi-Fi rules?"
          message={`${LOCATION_DISCLOSURE} When Android asks, choose “Allow all the time”.`}
          confirmLabel="Continue"
          onConfirm={() => closeDisclosure(true)}
          onCancel={() => closeDisclosure(false)}
        />
      )}
    </LocationDisclosureContext>
  );
}
