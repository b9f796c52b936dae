import { Ionicons } from "../../styles/fonts";
import { color, iconSize } from "../../styles/theme";

export default function Icon({ name, tone = "ink", size = "usual" }) {
  return <Ionicons name={name} size={iconSize[size]} color={color[tone]} aria-hidden />;
}
