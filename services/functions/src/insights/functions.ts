import type { CloudFunctions, Definer } from '../core/define';

export function insightsFunctions(_define: Definer): CloudFunctions {
  return {};
}
