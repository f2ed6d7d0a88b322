export { CatalogueScreen as default } from "@/components/packs/catalogue-screen";
