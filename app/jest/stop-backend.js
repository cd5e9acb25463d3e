module.exports = () => globalThis.backend.stop();
