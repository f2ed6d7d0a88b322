import { CatalogueScreen } from "@/components/packs/catalogue-screen";

export default function PacksRoute() {
  return <CatalogueScreen />;
}
