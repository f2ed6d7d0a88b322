import { PurchaseScreen } from "@/components/purchase/purchase-screen";

export default function PurchaseRoute() {
  return <PurchaseScreen />;
}
