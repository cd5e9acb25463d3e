jest.mock("expo-file-system", () => require("../fakes/fake-file-system").expoFileSystem);

beforeEach(() => require("../fakes/fake-file-system").files.clear());
