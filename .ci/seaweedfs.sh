# An S3 server on loopback with one empty bucket, until the calling script exits.
seaweedfs_url=http://ci-key:ci-secret@127.0.0.1:8333/showfinch

start_seaweedfs() {
  seaweedfs_folder=$(mktemp -d)
  cat >"$seaweedfs_folder/s3.json" <<'JSON'
{
  "identities": [
    {
      "name": "ci",
      "credentials": [{ "accessKey": "ci-key", "secretKey": "ci-secret" }],
      "actions": ["Read:showfinch", "Write:showfinch", "List:showfinch"]
    }
  ]
}
JSON
  weed -logdir="$seaweedfs_folder" server -dir="$seaweedfs_folder" \
    -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.volumeSizeLimitMB=256 -volume.max=32 -volume.port=8380 -volume.minFreeSpace=0 \
    -s3 -s3.config="$seaweedfs_folder/s3.json" -s3.port.iceberg=0 \
    >"$seaweedfs_folder/weed.log" 2>&1 &
  seaweedfs_pid=$!
  disown
  trap 'kill -KILL "$seaweedfs_pid"; rm -rf "$seaweedfs_folder"' EXIT

  if ! timeout 120 bash -c 'until : </dev/tcp/127.0.0.1/8333; do sleep 0.5; done' 2>/dev/null; then
    cat "$seaweedfs_folder/weed.log"
    return 1
  fi
  echo 's3.bucket.create -name showfinch' | weed shell -master=127.0.0.1:9333
}
