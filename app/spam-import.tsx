export { SpamImportScreen as default } from "@/components/spam/spam-import-screen";
