import type { CloudFunctions, Definer } from '../core/define';

export function uploadFunctions(_define: Definer): CloudFunctions {
  return {};
}
