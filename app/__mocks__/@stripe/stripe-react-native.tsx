import { View } from "react-native";

export const CardField = (props: object) => <View {...props} />;
export const initStripe = jest.fn(async () => {});
export const createPaymentMethod = jest.fn(async () => ({ paymentMethod: { id: "pm_card_visa" } }));
export const handleNextAction = jest.fn(async () => ({}));
export const handleURLCallback = jest.fn(async () => true);
