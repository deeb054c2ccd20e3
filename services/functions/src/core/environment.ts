import Joi from 'joi';

/** What an operator sets. `.env.example` says what each one means. */
interface Environment {
  SHARE_ORIGIN: string;
  MAIL_FROM: string;
  SMTP_URL: string;
  S3_ENDPOINT: string;
  S3_REGION: string;
  S3_BUCKET: string;
  S3_ACCESS_KEY_ID: string;
  S3_SECRET_ACCESS_KEY: string;
  APPLE_APP_ID: string | null;
  ANDROID_CERTIFICATE: string | null;
  ANDROID_PACKAGE: string;
  SPEECH_MODEL: string | null;
}

// A pasted secret often ends in a line break, and a copied address in a slash.
const text = Joi.string().trim().empty('');
const webAddress = text.replace(/\/+$/, '').uri({ scheme: ['https', 'http'] });

const schema = Joi.object<Environment>({
  SHARE_ORIGIN: webAddress.required(),
  MAIL_FROM: text.email({ tlds: false }).required(),
  SMTP_URL: text.uri({ scheme: ['smtps', 'smtp'] }).required(),
  S3_ENDPOINT: webAddress.required(),
  S3_REGION: text.default('us-east-1'),
  S3_BUCKET: text.required(),
  S3_ACCESS_KEY_ID: text.required(),
  S3_SECRET_ACCESS_KEY: text.required(),
  APPLE_APP_ID: text.default(null),
  ANDROID_CERTIFICATE: text.default(null),
  ANDROID_PACKAGE: text.default('app.showfinch'),
  SPEECH_MODEL: text.default(null),
});

/** Its error names each missing or malformed setting, and shows no value. */
export function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const read = schema.validate({ ...variables }, { abortEarly: false, stripUnknown: true });
  if (read.error) throw new Error(`The functions' settings are wrong: ${read.error.message}.`);
  return read.value;
}
