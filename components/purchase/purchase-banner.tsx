import { Banner } from "@/components/ui";
import { useErrorSnackbar } from "@/hooks/use-error-snackbar";
import { useLicenseStatus } from "@/hooks/use-license-status";
import { usePurchase } from "@/hooks/use-purchase";
import { useServices } from "@/lib/services/context";

/** The result of the last attempt, or else what an ended trial means. */
export function PurchaseBanner() {
  const {
    build: { unlockUrl },
    links,
  } = useServices();
  const { status } = usePurchase();
  const isExpired = useLicenseStatus().status === "expired";
  const showError = useErrorSnackbar();

  switch (status) {
    case "cancelled":
      return (
        <Banner tone="neutral" icon="info" message="Purchase cancelled. You weren’t charged." />
      );
    case "slow":
      return (
        <Banner
          tone="warning"
          icon="hourglass-top"
          message="The store is taking too long. If your payment goes through, Ringrule unlocks by itself."
        />
      );
    case "failed":
      return unlockUrl === null ? (
        <Banner
          tone="warning"
          icon="cloud-off"
          message="The store isn’t available. Try again later, or restore with a code."
        />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-off"
          message="The store isn’t available. Use an unlock code."
          actionLabel="Get a code"
          onAction={() => links.openUrl(unlockUrl).catch(showError)}
        />
      );
    default:
      return isExpired ? (
        <Banner
          tone="warning"
          icon="lock"
          message="Your trial has ended. All rules are paused, including those that hide your number."
        />
      ) : null;
  }
}
