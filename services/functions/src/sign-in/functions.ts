import { requestCodeSchema, verifyCodeSchema } from '@showfinch/contracts';
import type { CloudFunctions, Definer } from '../core/define';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

export function signInFunctions(define: Definer): CloudFunctions {
  return {
    requestCode: define.openCallable<'requestCode'>(requestCodeSchema, requestCode),
    verifyCode: define.openCallable<'verifyCode'>(verifyCodeSchema, verifyCode),
  };
}
