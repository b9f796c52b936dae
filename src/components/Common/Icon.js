import { Ionicons } from "../../styles/fonts";
import { color } from "../../styles/theme";

export default function Icon({ name, tone = "ink", size = 22 }) {
  return <Ionicons name={name} size={size} color={color[tone]} aria-hidden />;
}
