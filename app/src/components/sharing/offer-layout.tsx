import type { Share } from "@park/domain/sharing/share-schema";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../ui/button";
import { MutedText } from "../ui/muted-text";
import { Screen } from "../ui/screen";

interface Props {
  kind: Share["kind"];
  acceptButton: ReactNode;
  onDecline: () => void;
}

export function OfferLayout({ kind, acceptButton, onDecline, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const footer = (
    <>
      {acceptButton}
      <Button kind="text" label={t("sharing.received.decline")} onPress={onDecline} />
    </>
  );

  return (
    <Screen footer={footer}>
      <View>
        <Text variant="headlineSmall" role="heading">
          {t(`sharing.${kind}.offer`)}
        </Text>
        <MutedText>{t(`sharing.${kind}.offerHint`)}</MutedText>
      </View>
      {children}
    </Screen>
  );
}
