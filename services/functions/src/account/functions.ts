import type { CloudFunctions, Definer } from '../core/define';

export function accountFunctions(_define: Definer): CloudFunctions {
  return {};
}
