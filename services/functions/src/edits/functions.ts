import type { CloudFunctions, Definer } from '../core/define';

export function editFunctions(_define: Definer): CloudFunctions {
  return {};
}
