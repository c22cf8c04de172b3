import Row from "~/components/Row";
import Switch from "~/components/Switch";
import Text from "~/components/Text";

export default function SettingSwitch({ label, value, onChange }) {
  return (
    <Row isSpread>
      <Text>{label}</Text>
      <Switch label={label} value={value} onChange={onChange} />
    </Row>
  );
}
