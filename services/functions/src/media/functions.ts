import type { CloudFunctions, Definer } from '../core/define';

export function mediaFunctions(_define: Definer): CloudFunctions {
  return {};
}
