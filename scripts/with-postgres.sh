#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a temporary PostgreSQL on a free loopback port, then removes it.
#   scripts/with-postgres.sh npm test
set -euo pipefail

if [ $# -eq 0 ]; then
  echo "Usage: $0 COMMAND [ARG...]" >&2
  exit 2
fi

find_programs() {
  local initdb
  initdb=$(command -v initdb || printf '%s\n' /usr/lib/postgresql/*/bin/initdb | sort -V | tail -n 1)
  [ -x "$initdb" ] && dirname "$initdb"
}

if ! bin=$(find_programs); then
  if [ "$(id -u)" -ne 0 ] || ! command -v apt-get >/dev/null; then
    echo "Install PostgreSQL 15 or later and put its initdb on PATH." >&2
    exit 1
  fi
  apt-get update -qq >&2
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq postgresql >&2
  bin=$(find_programs)
fi

folder=$(mktemp -d /tmp/park-postgres.XXXXXX)
owner=()
if [ "$(id -u)" -eq 0 ]; then
  # PostgreSQL refuses to run as root.
  chown postgres "$folder"
  owner=(runuser -u postgres --)
fi
as_owner() { (cd "$folder" && ${owner[@]+"${owner[@]}"} "$@" >/dev/null); }

clean_up() {
  as_owner "$bin/pg_ctl" stop --pgdata data --mode immediate 2>/dev/null || true
  rm -rf "$folder"
}
trap clean_up EXIT

port=$(node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => { console.log(String(s.address().port)); s.close(); })')
password=$(node -p 'crypto.randomUUID()')
echo "$password" >"$folder/password"
chmod a+r "$folder/password"

as_owner "$bin/initdb" --pgdata data --username park --pwfile password --auth scram-sha-256 --encoding UTF8 --no-locale --no-sync
as_owner "$bin/pg_ctl" start --pgdata data --log log --wait --options "-h 127.0.0.1 -p $port -k $folder" || {
  cat "$folder/log" >&2
  exit 1
}

PATH="$PATH:$bin" TEST_DATABASE_URL="postgres://park:$password@127.0.0.1:$port/postgres" "$@"
