import type { CloudFunctions, Definer } from '../core/define';
import { serveSharePage } from './serve';

export function sharePageFunctions(define: Definer): CloudFunctions {
  return { sharePage: define.http(serveSharePage) };
}
