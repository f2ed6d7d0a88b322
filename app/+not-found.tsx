import { useRouter } from "expo-router";
import { Button, EmptyState, Screen, StackHeader } from "@/components/ui";

export default function NotFoundRoute() {
  const router = useRouter();
  return (
    <Screen header={<StackHeader />}>
      <EmptyState
        icon="explore-off"
        title="This page doesn’t exist"
        message="The link may be out of date."
      >
        <Button label="Go to your rules" onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}
