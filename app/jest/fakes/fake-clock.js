const realNow = Date.now;

/** Sets the phone's clock, which then runs on. */
function setNow(instant) {
  const offset = new Date(instant).getTime() - realNow();
  Date.now = () => realNow() + offset;
}

module.exports = { setNow };
