# Starts a disposable MySQL and Redis on free ports, with their files under $work_directory.

service_pids=()

find_free_port() {
  python3 -c 'import socket; print(socket.create_server(("127.0.0.1", 0)).getsockname()[1])'
}

# Usage: wait_until_listening PORT LOG_FILE
wait_until_listening() {
  if ! timeout 60 bash -c "until : >/dev/tcp/127.0.0.1/$1; do sleep 0.2; done" 2>/dev/null; then
    echo "Nothing is listening on port $1 after 60 s. $2 says:" >&2
    cat "$2" >&2
    return 1
  fi
}

start_mysql() {
  local prefix="$work_directory/mysql" port
  micromamba create --yes --quiet --prefix "$prefix" --channel conda-forge mysql-server=8.4
  local mysqld=(
    "$prefix/bin/mysqld" --no-defaults --user=root
    --datadir="$prefix/data" --log-error="$prefix/error.log"
  )
  "${mysqld[@]}" --initialize-insecure

  # This build defaults to utf8mb3, which rejects emoji.
  echo "CREATE DATABASE slopeday CHARACTER SET utf8mb4;" >"$prefix/init.sql"
  port=$(find_free_port)
  # The data is disposable, so the last line trades durability for speed.
  "${mysqld[@]}" --bind-address=127.0.0.1 --port="$port" --mysqlx=OFF --max-connections=500 \
    --socket="$prefix/mysql.sock" --pid-file="$prefix/mysql.pid" --init-file="$prefix/init.sql" \
    --skip-log-bin --innodb-doublewrite=OFF --innodb-flush-log-at-trx-commit=0 &
  service_pids+=($!)
  wait_until_listening "$port" "$prefix/error.log"
  export DATABASE_URL="mysql://root@127.0.0.1:$port/slopeday"
}

start_redis() {
  local log_file="$work_directory/redis.log" port
  port=$(find_free_port)
  redis-server --bind 127.0.0.1 --port "$port" --save "" --dir "$work_directory" \
    --logfile "$log_file" &
  service_pids+=($!)
  wait_until_listening "$port" "$log_file"
  export REDIS_URL="redis://127.0.0.1:$port"
}

stop_services() {
  for pid in "${service_pids[@]}"; do
    kill "$pid" || true
  done
  wait
}
