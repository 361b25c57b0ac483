# Sourced by .ci/run. Runs a throwaway PostgreSQL cluster and exports its DATABASE_URL.

postgres_directory=

# PostgreSQL refuses to run as root.
run_postgres_program() {
  local binary_directory
  binary_directory=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
  (cd "$postgres_directory" && runuser -u postgres -- "$binary_directory/$1" "${@:2}")
}

find_free_port() {
  node -e "const server = net.createServer().listen(0, '127.0.0.1', () => {
    process.stdout.write(String(server.address().port));
    server.close();
  })"
}

start_postgres() {
  local port
  port=$(find_free_port)
  postgres_directory=$(mktemp -d)
  chown postgres "$postgres_directory"
  run_postgres_program initdb --pgdata=data --auth=trust --encoding=UTF8 --no-locale --no-sync >/dev/null
  run_postgres_program pg_ctl start --pgdata=data --wait --log=server.log \
    --options="-h 127.0.0.1 -p $port -k $postgres_directory -c fsync=off"
  export DATABASE_URL="postgres://postgres@127.0.0.1:$port/postgres?sslmode=disable"
}

stop_postgres() {
  [[ -n "$postgres_directory" ]] || return 0
  if [[ -f "$postgres_directory/data/postmaster.pid" ]]; then
    run_postgres_program pg_ctl stop --pgdata=data --mode=immediate
  fi
  rm -rf "$postgres_directory"
}
