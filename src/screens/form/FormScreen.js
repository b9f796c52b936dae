import { useState } from "react";

import RepairForm from "./RepairForm";
import withSavedState from "../../features/page/withSavedState";

function FormScreen({ route, repairs, ...context }) {
  const { id, room } = route.params ?? {};
  // Found once, so that the form is not redrawn by its own save or emptied by its own Delete.
  const [repair] = useState(() => repairs.find((other) => other.id === id));
  return <RepairForm repair={repair} room={room} {...context} />;
}

export default withSavedState(FormScreen);
