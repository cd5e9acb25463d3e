import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { confirmationAtom } from "@/atoms/feedback-atoms";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";

export function ConfirmDialog() {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useAtom(confirmationAtom);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), destructive } = confirmation;
  const answer = (confirmed: boolean) => {
    setConfirmation(null);
    confirmation.resolve(confirmed);
  };

  return (
    <Dialog
      title={title}
      onDismiss={() => answer(false)}
      actions={
        <>
          <Button kind="text" label={cancelLabel} onPress={() => answer(false)} />
          <Button kind={destructive ? "danger" : "primary"} label={confirmLabel} onPress={() => answer(true)} />
        </>
      }
    >
      {message && <Text variant="bodyLarge">{message}</Text>}
    </Dialog>
  );
}
