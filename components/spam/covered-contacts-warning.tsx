import { Banner } from "@/components/ui";
import { useCoveredContacts } from "@/hooks/use-covered-contacts";
import { describeCoveredContacts } from "@/lib/spam/covered-contacts";

export function CoveredContactsBanner({ names }: { names: readonly string[] }) {
  if (names.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="warning"
      message={`${describeCoveredContacts(names)} A spam rule stops their calls too, unless it includes “not in contacts”.`}
    />
  );
}

/** For an import preview: what the normalized `patterns` will do once they are in the spam list. */
export function CoveredContactsWarning({ patterns }: { patterns: readonly string[] }) {
  const { names, isChecking } = useCoveredContacts(patterns);
  if (patterns.length === 0) return null;
  return (
    <>
      <Banner icon="info" message="Imported numbers act as soon as a spam rule is on." />
      {isChecking && <Banner tone="neutral" icon="contacts" message="Checking your contacts…" />}
      <CoveredContactsBanner names={names} />
    </>
  );
}
