import { BackupSection } from "@/components/backup/backup-section";
import { AboutSection } from "@/components/settings/about-section";
import { LicenseCard } from "@/components/settings/license-card";
import { PermissionList } from "@/components/settings/permission-list";
import { PreferencesSection } from "@/components/settings/preferences-section";
import { Screen, SectionLabel, TabHeader } from "@/components/ui";
import { PERMISSION_NAMES } from "@/lib/services/permissions";

export default function SettingsRoute() {
  return (
    <Screen header={<TabHeader title="Settings" />}>
      <LicenseCard />
      <PreferencesSection />
      <SectionLabel>Permissions</SectionLabel>
      <PermissionList names={PERMISSION_NAMES} />
      <BackupSection />
      <AboutSection />
    </Screen>
  );
}
