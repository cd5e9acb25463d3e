const { setNow } = require("../fakes/fake-clock");
const { NOW } = require("../test-time");

beforeEach(() => setNow(NOW));
