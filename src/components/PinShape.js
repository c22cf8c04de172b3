import { Path } from "react-native-svg";

/** An SVG map pin, 40 units high at scale 1, with its tip at (x, y). */
export default function PinShape({ x, y, scale = 1, color }) {
  return (
    <Path
      d="M0 0C-6 -8 -14 -17 -14 -26A14 14 0 0 1 14 -26C14 -17 6 -8 0 0ZM0 -31A5 5 0 0 0 0 -21A5 5 0 0 0 0 -31Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={color}
      fillRule="evenodd"
    />
  );
}
