import { Banner, Card, ListRow, SectionLabel, Text, TextField } from "@/components/ui";
import { MAX_LIST_FILE_BYTES } from "@/constants/limits";
import { formatMegabytes } from "@/lib/text";

interface ImportSourceFormProps {
  text: string;
  fileError: string | null;
  textError: string | null;
  onChangeText: (text: string) => void;
  onChooseFile: () => void;
}

export function ImportSourceForm(props: ImportSourceFormProps) {
  const { text, fileError, textError, onChangeText, onChooseFile } = props;
  return (
    <>
      <Text color="muted" className="px-1">
        Bring numbers from a spreadsheet or another call blocker. You’ll see a preview before
        anything is added.
      </Text>
      <SectionLabel>From a file</SectionLabel>
      <Card>
        <ListRow
          chevron
          icon="file-open"
          title="Choose a file"
          subtitle={`CSV or text, up to ${formatMegabytes(MAX_LIST_FILE_BYTES)}`}
          onPress={onChooseFile}
        />
      </Card>
      {fileError !== null && <Banner tone="danger" icon="error" message={fileError} />}
      <SectionLabel>Or paste a list</SectionLabel>
      <TextField
        multiline
        label="Numbers"
        placeholder={"+1 202 555 0143, Survey\n+1900*"}
        hint="One number or range per line, with a note if you like."
        value={text}
        error={textError}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={onChangeText}
      />
    </>
  );
}
