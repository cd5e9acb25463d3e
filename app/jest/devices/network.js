jest.mock("expo-network", () => require("../fakes/fake-network").expoNetwork);

beforeEach(() => require("../fakes/fake-network").network.reset());
