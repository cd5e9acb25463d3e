const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { tz } = require("moment-timezone");
require("moment-timezone/moment-timezone-utils");

const TIME_ZONE_YEARS = [2026, 2050];

/** The whole time-zone table is 700 KB of history that a visit never needs. */
function writeTrimmedTimeZones() {
  // Trimming merges zones, and a link to a merged zone is not followed. So every name goes in as a zone of its own.
  const zones = tz.names().map((name) => ({ ...tz.zone(name) }));
  const trimmed = tz.filterLinkPack({ version: tz.dataVersion, zones, links: [], countries: [] }, ...TIME_ZONE_YEARS);
  const file = path.join(__dirname, ".cache", "time-zones.json");
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(trimmed));
  return file;
}

module.exports = { writeTrimmedTimeZones };
