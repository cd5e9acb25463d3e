/** Wednesday, March 10, 2027, at 10:30 in the park. The backend's clock and the phone's both start here. */
module.exports = { NOW: "2027-03-10T18:30:00.000Z", TODAY: "2027-03-10" };
