import { S3Store } from '@showfinch/functions/src/storage/s3-store';

/** `url` is `http://<access key>:<secret key>@<host>:<port>/<bucket>`. */
export function s3StoreAt(url: string): S3Store {
  const { origin, username, password, pathname } = new URL(url);
  return new S3Store({
    endpoint: origin,
    region: 'us-east-1',
    bucket: pathname.slice(1),
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
  });
}
