import type { CloudFunctions, Definer } from '../core/define';

export function folderFunctions(_define: Definer): CloudFunctions {
  return {};
}
