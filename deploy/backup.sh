#!/usr/bin/env bash
# Usage: backup.sh RECIPIENT FOLDER [MARIADB_DATABASE]
# Writes a backup that only the holder of the age key can read, and removes those near 30 days old.
set -euo pipefail
umask 077
recipient=$1 folder=$2 database=${3:-}
file=$folder/$(date -u +%Y-%m-%dT%H%M%S).sql.gz.age
trap 'rm -f "$file.part"' EXIT

dump() {
  if [ -n "$database" ]; then
    mariadb-dump --single-transaction --hex-blob "$database"
  else
    sqlite3 -bail -readonly "${DATA_DIR:-/var/lib/relaxed-running}/data.sqlite" .dump
  fi
}

mkdir -p "$folder"
dump | gzip | age --recipient "$recipient" >"$file.part"
mv "$file.part" "$file"
find "$folder" -name '*.sql.gz.age' -mtime +27 -delete
