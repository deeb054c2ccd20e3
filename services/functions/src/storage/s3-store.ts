import type * as Sdk from '@aws-sdk/client-s3';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { Refusal } from '../core/refusal';
import { keyAsUrlPath, type ObjectStore, type StoredObject } from './object-store';

interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const KEYS_PER_DELETE = 1000;
const CONNECT_TIMEOUT_MS = 5000;
/** A server can be silent for this long while it copies a large object. */
const SILENCE_TIMEOUT_MS = 300_000;
/** A phone waits on a listing, and must hear of an outage before its call times out. */
const LIST_TIMEOUT_MS = 20_000;

/**
 * A bucket on any server that speaks the S3 protocol. One PUT or copy takes up to 5 GiB, so neither
 * the largest upload (4 GiB) nor the longest master (2 hours at 5 Mbit/s) needs a multipart one.
 */
export class S3Store implements ObjectStore {
  private client: Sdk.S3 | undefined;

  constructor(private readonly settings: S3Settings) {}

  async signPut(key: string, bytes: number, lifetimeSeconds: number): Promise<string> {
    const { PutObjectCommand } = await import('@aws-sdk/client-s3');
    const { getSignedUrl } = await import('@aws-sdk/s3-request-presigner');
    const put = new PutObjectCommand({ ...this.at(key), ContentLength: bytes });
    return getSignedUrl(await this.connect(), put, { expiresIn: lifetimeSeconds });
  }

  async signGet(key: string, lifetimeSeconds: number): Promise<string> {
    const { GetObjectCommand } = await import('@aws-sdk/client-s3');
    const { getSignedUrl } = await import('@aws-sdk/s3-request-presigner');
    const get = new GetObjectCommand(this.at(key));
    return getSignedUrl(await this.connect(), get, { expiresIn: Math.ceil(lifetimeSeconds) });
  }

  async read(key: string): Promise<Readable> {
    const { Body } = await this.ask((s3) => s3.getObject(this.at(key)));
    return Body as Readable;
  }

  async putFile(key: string, path: string, contentType: string): Promise<void> {
    const about = { ContentLength: (await stat(path)).size, ContentType: contentType };
    const Body = createReadStream(path, { highWaterMark: 2 ** 20 });
    try {
      await this.ask((s3) => s3.putObject({ ...this.at(key), ...about, Body }));
    } finally {
      Body.destroy();
    }
  }

  async copy(fromKey: string, toKey: string): Promise<void> {
    const CopySource = `${this.settings.bucket}/${keyAsUrlPath(fromKey)}`;
    await this.ask((s3) => s3.copyObject({ ...this.at(toKey), CopySource }));
  }

  async list(prefix: string): Promise<StoredObject[]> {
    const found: StoredObject[] = [];
    const request: Sdk.ListObjectsV2Request = { Bucket: this.settings.bucket, Prefix: prefix };
    do {
      const abortSignal = AbortSignal.timeout(LIST_TIMEOUT_MS);
      const page = await this.ask((s3) => s3.listObjectsV2(request, { abortSignal }));
      for (const { Key = '', Size = 0, LastModified = new Date() } of page.Contents ?? []) {
        found.push({ key: Key, bytes: Size, modifiedAt: LastModified });
      }
      request.ContinuationToken = page.NextContinuationToken;
    } while (request.ContinuationToken);
    return found;
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (let start = 0; start < keys.length; start += KEYS_PER_DELETE) {
      const Objects = keys.slice(start, start + KEYS_PER_DELETE).map((Key) => ({ Key }));
      await this.ask(async (s3) => {
        const batch = { Bucket: this.settings.bucket, Delete: { Objects, Quiet: true } };
        // A batch answers 200 even when some of its keys were not deleted.
        const [failure] = (await s3.deleteObjects(batch)).Errors ?? [];
        if (failure) throw new Error(`${failure.Key} was not deleted: ${failure.Message}`);
      });
    }
  }

  private at(key: string): { Bucket: string; Key: string } {
    return { Bucket: this.settings.bucket, Key: key };
  }

  private async ask<Answer>(request: (s3: Sdk.S3) => Promise<Answer>): Promise<Answer> {
    try {
      return await request(await this.connect());
    } catch (error) {
      if ((error as Error).name === 'NoSuchKey') throw error;
      throw new Refusal('storeUnavailable', { cause: error });
    }
  }

  private async connect(): Promise<Sdk.S3> {
    const { S3 } = await import('@aws-sdk/client-s3');
    const { endpoint, region, accessKeyId, secretAccessKey } = this.settings;
    this.client ??= new S3({
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: true,
      // By default a signed PUT would carry the checksum of an empty body.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
      requestHandler: { connectionTimeout: CONNECT_TIMEOUT_MS, socketTimeout: SILENCE_TIMEOUT_MS },
    });
    return this.client;
  }
}
