import ScrollScreen from "~/components/ScrollScreen";

import AboutSection from "./AboutSection";
import DataSection from "./DataSection";
import PermissionSection from "./PermissionSection";
import RingtoneSection from "./RingtoneSection";
import ThemeSection from "./ThemeSection";

export default function Settings() {
  return (
    <ScrollScreen>
      <ThemeSection />
      <RingtoneSection />
      <PermissionSection />
      <DataSection />
      <AboutSection />
    </ScrollScreen>
  );
}
