import { useState } from "react";

import Notice from "./Notice";
import Button from "../../components/Common/Button";
import ConfirmDialog from "../../components/Common/ConfirmDialog";
import ErrorText from "../../components/Common/ErrorText";
import useSaving from "../../features/forms/useSaving";
import { t } from "../../i18n";
import { useRepairStore } from "../../store/useRepairStore";

export default function RecoveryScreen({ fault: { kind, readable, hasBackup } }) {
  const open = useRepairStore((state) => state.open);
  const recover = useRepairStore((state) => state.recover);
  const saving = useSaving();
  const [unconfirmed, setUnconfirmed] = useState(null);
  const [hasRetried, setRetried] = useState(false);

  const apply = (choice) => saving.run(() => recover(choice));
  const choose = hasBackup ? apply : setUnconfirmed;

  async function retry() {
    setRetried(false);
    await open();
    setRetried(true);
  }

  return (
    <Notice
      name="recovery"
      title={t("recovery.title")}
      headline={t(`recovery.headline.${kind}`)}
      paragraphs={[
        t(`recovery.advice.${kind}`),
        t(hasBackup ? "recovery.backedUp" : "recovery.noBackup"),
      ]}
    >
      {!unconfirmed && <ErrorText testID="error-save" problem={saving.problem} />}
      {!hasBackup && (
        <>
          <ErrorText problem={hasRetried && "stillFaulty"} />
          <Button testID="try-again" label={t("action.tryAgain")} onPress={retry} />
        </>
      )}
      {readable.length > 0 && (
        <Button
          testID="keep-readable"
          kind={hasBackup ? "main" : "plain"}
          label={t("recovery.keep", { count: readable.length })}
          onPress={() => choose({ keepReadable: true })}
        />
      )}
      <Button
        testID="start-fresh"
        kind="danger"
        label={t("recovery.startFresh")}
        onPress={() => choose({ keepReadable: false })}
      />
      {unconfirmed && (
        <ConfirmDialog
          question={unconfirmed.keepReadable ? "loseDamaged" : "loseAll"}
          saving={saving}
          onConfirm={() => apply(unconfirmed)}
          onCancel={() => setUnconfirmed(null)}
        />
      )}
    </Notice>
  );
}
