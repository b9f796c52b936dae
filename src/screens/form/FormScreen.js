import { useState } from "react";

import { AMOUNT_FIELD } from "../../rules/formValues";
import { useRepairStore } from "../../store/useRepairStore";
import AddForm from "./AddForm";
import EditForm from "./EditForm";

/** Its route has a `kind`, and an `id` to edit, a done repair that it `repeats`, or a `room`. */
export default function FormScreen({ route }) {
  const { kind, id, repeats, room } = route.params;
  // Found once, so that the form is not redrawn by its own save or emptied by its own Delete.
  const [repair] = useState(() =>
    useRepairStore.getState().repairs.find((other) => other.id === (id ?? repeats)),
  );

  return kind in AMOUNT_FIELD ? (
    <AddForm firstKind={kind} room={room} repeated={repair} />
  ) : (
    <EditForm kind={kind} repair={repair} />
  );
}
