import type { CloudFunctions, Definer } from '../core/define';

export function signInFunctions(_define: Definer): CloudFunctions {
  return {};
}
