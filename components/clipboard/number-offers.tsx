import { useCallback, useEffect, useState } from "react";

import { ConfirmDialog } from "@/components/ui";
import { useCopyText } from "@/hooks/use-copy-text";
import { useSnackbar } from "@/hooks/use-snackbar";
import { findNumberOffer, type NumberOffer } from "@/lib/clipboard-offer";
import { ignoreError } from "@/lib/ignore-error";
import { formatPhoneNumber } from "@/lib/phone/format";
import { useServices } from "@/lib/services/context";

const formatQuestion = (number: string) => `Copy ${formatPhoneNumber(number)}?`;

/**
 * Offers a national number back with its country code, at start and whenever the app regains focus.
 * A shared number gets a dialog, because the user opened the app for it.
 */
export function NumberOffers() {
  const services = useServices();
  const { showSnackbar } = useSnackbar();
  const copyText = useCopyText();
  const [dialog, setDialog] = useState<{ number: string; isVisible: boolean } | null>(null);

  const copyNumber = useCallback(
    (number: string) => copyText(number, `Copied ${formatPhoneNumber(number)}`),
    [copyText],
  );

  useEffect(() => {
    function showOffer(offer: NumberOffer | null) {
      switch (offer?.type) {
        case "copied":
          return showSnackbar({
            message: formatQuestion(offer.number),
            actionLabel: "Copy",
            onAction: () => copyNumber(offer.number),
          });
        case "shared":
          return setDialog({ number: offer.number, isVisible: true });
        case "alreadyInternational":
          return showSnackbar({ message: "That number already has a country code." });
        case "notNumber":
          return showSnackbar({ message: "That isn’t a phone number. Share just the number." });
      }
    }

    // An unreadable clipboard is read again at the next focus.
    const checkForOffer = () => void findNumberOffer(services).then(showOffer, ignoreError);
    checkForOffer();
    return services.lifecycle.subscribeToFocus(checkForOffer);
  }, [services, showSnackbar, copyNumber]);

  if (!dialog) return null;
  const closeDialog = () => setDialog({ ...dialog, isVisible: false });

  return (
    <ConfirmDialog
      visible={dialog.isVisible}
      title={formatQuestion(dialog.number)}
      message="This is the number you shared, with your home country code."
      confirmLabel="Copy"
      onConfirm={() => {
        closeDialog();
        void copyNumber(dialog.number);
      }}
      onCancel={closeDialog}
    />
  );
}
