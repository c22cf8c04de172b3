import Card from "~/components/Card";
import OptionTile from "~/components/OptionTile";
import Row from "~/components/Row";
import SectionTitle from "~/components/SectionTitle";
import useActions from "~/hooks/useActions";
import useAppStore from "~/hooks/useAppStore";

const COLOR_SCHEME_OPTIONS = [
  { value: "light", label: "Light", icon: "white-balance-sunny" },
  { value: "dark", label: "Dark", icon: "weather-night" },
  { value: "auto", label: "Automatic", icon: "theme-light-dark" },
];

export default function ThemeSection() {
  const colorScheme = useAppStore(({ data }) => data.settings.colorScheme);
  const { updateSettings } = useActions();
  return (
    <>
      <SectionTitle>Theme</SectionTitle>
      <Card>
        <Row role="radiogroup" aria-label="Theme">
          {COLOR_SCHEME_OPTIONS.map(({ value, label, icon }) => (
            <OptionTile
              key={value}
              label={label}
              icon={icon}
              isSelected={value === colorScheme}
              onPress={() => updateSettings({ colorScheme: value })}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}
