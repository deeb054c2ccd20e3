import type { CloudFunctions, Definer } from '../core/define';

export function sharePageFunctions(_define: Definer): CloudFunctions {
  return {};
}
