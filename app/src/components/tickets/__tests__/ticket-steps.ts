import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { launchApp, tap } from "../../../../jest/launch-app";

export const findButton = (name) => screen.findByRole("button", { name });

export async function storedOrders() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("record/order/"));
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => JSON.parse(value).data);
}

export async function checkOut(...types) {
  for (const [index, type] of types.entries()) {
    await tap(`Add one ${type}`);
    await screen.findByText(new RegExp(`^Total for ${index + 1} `));
  }
  await tap("Continue");
  fireEvent.changeText(await screen.findByLabelText("Name"), "Test Buyer");
  fireEvent.changeText(screen.getByLabelText("E-mail"), "buyer@example.com");
  await tap("Use the test card");
}

export async function startCheckout(...types) {
  await launchApp("/tickets");
  await checkOut(...types);
}
