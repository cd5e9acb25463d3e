import { zodResolver } from "@hookform/resolvers/zod";
import { findRequestSchema } from "@park/domain/orders/order-schema";
import { emailSchema } from "@park/domain/people/contact-schema";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useFindTickets } from "@/hooks/tickets/use-find-tickets";
import { orderKey } from "@/utils/order-text";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { EmailField, FormField } from "../ui/form-field";
import { MutedText } from "../ui/muted-text";
import { FooterProblem } from "../ui/notice";
import { Screen } from "../ui/screen";

const formSchema = findRequestSchema.extend({
  orderNumber: findRequestSchema.shape.orderNumber.trim().min(1, "tickets.find.numberMissing"),
  email: emailSchema,
});

export function FindTicketsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { find, isFinding, problem } = useFindTickets();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { orderNumber: "", email: "" },
  });
  const submit = handleSubmit((request) =>
    find(request, {
      onSuccess: (order) => order && navigation.dispatch(StackActions.replace("Ticket", { order: orderKey(order) })),
    }),
  );

  return (
    <Screen
      footer={
        <>
          {problem && <FooterProblem text={problem} />}
          <Button icon="magnify" label={t("tickets.find.submit")} busy={isFinding} onPress={() => submit()} />
        </>
      }
    >
      <Text variant="bodyLarge">{t("tickets.find.intro")}</Text>
      <Card>
        <FormField
          control={control}
          name="orderNumber"
          label={t("tickets.find.orderNumber")}
          placeholder="ABCD-2345"
          maxLength={100}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => setFocus("email")}
        />
        <EmailField
          control={control}
          name="email"
          label={t("tickets.email")}
          enterKeyHint="search"
          onSubmitEditing={() => isFinding || submit()}
        />
      </Card>
      <MutedText>{t("tickets.find.help")}</MutedText>
    </Screen>
  );
}
