import type { CloudFunctions, Definer } from '../core/define';

export function sharingFunctions(_define: Definer): CloudFunctions {
  return {};
}
