# The output of bin/docker. Each function prints the container that load_container has read.

format_age() {
  age_sec=$((now - changed_at + 1))
  if [ $age_sec -ge 172800 ]; then age="$((age_sec / 86400)) days"
  elif [ $age_sec -ge 3600 ]; then age="$((age_sec / 3600)) hours"
  elif [ $age_sec -ge 60 ]; then age="$((age_sec / 60)) minutes"
  else age="$age_sec seconds"; fi
}

print_list_row() {
  format_age
  case $state,$health in
    running,-) status="Up $age" ;;
    running,*) status="Up $age ($health)" ;;
    exited,*) status="Exited ($exit_code) $age ago" ;;
    *) status=Created ;;
  esac
  printf '{"ID":"%s","Names":"%s","Image":"%s","State":"%s","Status":"%s","Labels":"com.docker.compose.project=%s"}\n' \
    "$id" "$name" "$image" "$state" "$status" "${project#-}"
}

print_image_row() {
  printf '{"Names":["%s"]}\n' "$image"
}

print_stats_row() {
  [ "$state" = running ] || return 0
  printf '{"ID":"%s","CPUPerc":"%d.%d0%%","MemUsage":"%dMiB / %dMiB","NetIO":"%dMB / %dMB","BlockIO":"%dMB / 12MB"}\n' \
    "$id" "$cpu_pct" $(((now + memory_mb) % 10)) "$memory_mb" "$limit_mb" $((memory_mb * 3)) $((memory_mb * 7)) "$memory_mb"
}

# GNU date takes -d, and macOS date takes -r.
format_timestamp() {
  date -u -d "@$1" +%FT%TZ 2>/dev/null || date -u -r "$1" +%FT%TZ
}

print_inspection() {
  is_oom_killed=false restart_count=0 bindings='' started_at=$changed_at
  [ "$state" = exited ] && started_at=$((changed_at - 600))
  [ "$exit_code" = 137 ] && is_oom_killed=true restart_count=3
  [ "$port" = - ] || bindings="\"${port#*:}/tcp\":[{\"HostIp\":\"\",\"HostPort\":\"${port%:*}\"}]"
  tr -d '\n' <<JSON
{"Id":"$id","RestartCount":$restart_count,
"State":{"Status":"$state","OOMKilled":$is_oom_killed,"ExitCode":$exit_code,"Error":"",
  "StartedAt":"$(format_timestamp "$started_at")","FinishedAt":"$(format_timestamp "$changed_at")",
  "Health":{"Status":"$health","Log":[{"Output":"GET /health: 503 queue has no consumer"}]}},
"Config":{"Env":["QUEUE_URL=amqp://queue:5672/jobs","CONCURRENCY=8"]},
"HostConfig":{"Memory":$((limit_mb * 1048576)),"RestartPolicy":{"Name":"on-failure","MaximumRetryCount":3},"PortBindings":{$bindings}},
"Mounts":[{"Type":"bind","Source":"/srv/media","Destination":"/data","RW":true}],
"NetworkSettings":{"Networks":{"bridge":{"IPAddress":"172.17.0.4"}}}}
JSON
  echo
}

print_log_line() {
  case $(($1 % 7)) in
    0) printf '%s\033[33mWARN heap %d MiB\033[0m\n' "$prefix" $((200 + $1 % 50)) ;;
    2 | 5) printf '%sjob %d resize started\n' "$prefix" "$1" ;;
    3) printf '%s\033[36mGET\033[0m /media/%d.jpg \033[32m200\033[0m %d ms\n' "$prefix" "$1" $((8 + $1 % 90)) ;;
    *) printf '%sloaded %d images\n' "$prefix" $((12 + $1 * 37 % 300)) ;;
  esac
}

update_prefix() {
  case $all_arguments in *" --timestamps "*) prefix="$(format_timestamp "$1") " ;; esac
}

print_logs() {
  line_count=${all_arguments#*--tail }
  line_number=$((8842 - ${line_count%% *}))
  if [ "$state" = running ]; then update_prefix "$now"; else update_prefix "$changed_at"; fi
  while [ $line_number -lt 8841 ]; do print_log_line $((line_number += 1)); done
  if [ "$exit_code" = 137 ]; then printf '%s\033[31mKilled\033[0m\n' "$prefix" >&2; else print_log_line $((line_number += 1)); fi

  case $state$all_arguments in running*" -f "*) ;; *) return 0 ;; esac
  while sleep 0.3; do update_prefix "$(date +%s)" && print_log_line $((line_number += 1)); done
}

print_pull() {
  echo "Unable to find image '$image' locally"
  for layer in 9824c27679d3 6bc572a340ec 403e3f251637 9adfbae99cb7 7a8a46741e18 c9ebe2ff2d2c; do
    echo "$layer: Pull complete"
    sleep 1
  done
  echo "Status: Downloaded newer image for $image"
}
