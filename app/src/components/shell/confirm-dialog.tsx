import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { type Answer, confirmationAtom } from "@/atoms/feedback-atoms";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";

export function ConfirmDialog() {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useAtom(confirmationAtom);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), destructive, safeChoiceFirst } = confirmation;
  const answer = (given: Answer) => {
    setConfirmation(null);
    confirmation.resolve(given);
  };
  const cancel = { label: cancelLabel, onPress: () => answer("cancelled") };
  const confirm = { label: confirmLabel, onPress: () => answer("confirmed") };
  const [quiet, filled] = safeChoiceFirst ? [confirm, cancel] : [cancel, confirm];

  return (
    <Dialog
      // A new question gets a new dialog, which takes the focus from the last one's buttons.
      key={title}
      title={title}
      onDismiss={() => answer("dismissed")}
      actions={
        <>
          <Button kind="text" label={quiet.label} onPress={quiet.onPress} />
          <Button
            kind={destructive && !safeChoiceFirst ? "danger" : "primary"}
            label={filled.label}
            onPress={filled.onPress}
          />
        </>
      }
    >
      {message && <Text variant="bodyLarge">{message}</Text>}
    </Dialog>
  );
}
