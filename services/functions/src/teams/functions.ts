import type { CloudFunctions, Definer } from '../core/define';

export function teamFunctions(_define: Definer): CloudFunctions {
  return {};
}
