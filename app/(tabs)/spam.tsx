export { SpamScreen as default } from "@/components/spam/spam-screen";
