import type { CloudFunctions, Definer } from '../core/define';

export function activityFunctions(_define: Definer): CloudFunctions {
  return {};
}
