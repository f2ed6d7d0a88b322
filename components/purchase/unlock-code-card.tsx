import { Button, Card, SectionLabel, Text } from "@/components/ui";
import { useCopyText } from "@/hooks/use-copy-text";

export function UnlockCodeCard({ code }: { code: string }) {
  const copyText = useCopyText();

  return (
    <>
      <SectionLabel>Your unlock code</SectionLabel>
      <Card className="gap-3 p-4">
        <Text variant="secondary">
          Keep it somewhere safe. You need it after a reinstall or on a new phone.
        </Text>
        <Button
          variant="tonal"
          icon="content-copy"
          label="Copy code"
          onPress={() => copyText(code, "Code copied")}
        />
        <Text
          selectable
          variant="secondary"
          color="foreground"
          className="font-medium tracking-[0.6px]"
        >
          {code}
        </Text>
      </Card>
    </>
  );
}
